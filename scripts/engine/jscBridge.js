// Runs inside the `jsc` shell, which cannot list directories. It forwards each
// host call to jscEngine.mjs as one JSON line and blocks on the reply.
/* global readline, readFile, writeFile, print, load, preciseTime, drainMicrotasks, ChecklineEngine */

function exchangeMessage(message) {
  print(JSON.stringify(message));
  return JSON.parse(readline());
}

// Long text crosses in files, which the shell encodes natively, as Swift does.
// Escaping a large note as JSON would add time and memory of its own.
const [exchangeDirectory] = globalThis.arguments;

function encodeParameter(value, index) {
  if (typeof value !== 'string' || value.length < 1024) return { value };
  const textPath = `${exchangeDirectory}/parameter-${index}.txt`;
  writeFile(textPath, value);
  return { textPath };
}

/** Time spent in the pipe, which a native host does not have. */
let pipeDurationMs = 0;

function callHost(name, values) {
  const parameters = values.map(encodeParameter);
  const startTime = preciseTime();
  const reply = exchangeMessage({ hostCall: { name, parameters } });
  pipeDurationMs += (preciseTime() - startTime) * 1000 - reply.hostDurationMs;
  if (reply.error) throw Object.assign(new Error(), reply.error);
  return reply.textPath ? readFile(reply.textPath) : reply.value;
}

globalThis.checklineHost = new Proxy(
  {},
  {
    get:
      (_target, name) =>
      (...parameters) =>
        callHost(name, parameters),
  },
);

let command = exchangeMessage({ result: {} });
while (command.kind !== 'exit') {
  let result = {};
  if (command.kind === 'load') {
    load(command.scriptPath);
  } else {
    result = ChecklineEngine.call(command.method, command.parametersJson);
    drainMicrotasks();
  }
  command = exchangeMessage({ result: { ...result, pipeDurationMs } });
}
