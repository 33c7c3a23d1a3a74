// Safari runs this in the shared page and passes the result to the extension.
var ExtensionPreprocessingJS = {
  run(parameters) {
    parameters.completionFunction({
      url: document.URL,
      title: document.title,
      selection: String(window.getSelection()),
    });
  },
};
