@font-face {
  font-family: 'Figtree-Regular';
  src: url('../assets/fonts/Figtree-Regular.ttf');
}

@font-face {
  font-family: 'Figtree-Medium';
  src: url('../assets/fonts/Figtree-Medium.ttf');
}

@font-face {
  font-family: 'Figtree-SemiBold';
  src: url('../assets/fonts/Figtree-SemiBold.ttf');
}

@font-face {
  font-family: 'Figtree-Bold';
  src: url('../assets/fonts/Figtree-Bold.ttf');
}

@font-face {
  font-family: 'JetBrainsMono-Regular';
  src: url('../assets/fonts/JetBrainsMono-Regular.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

#root {
  display: flex;
  flex-direction: column;
}

/* A phone draws no focus ring around a text field. */
#root input,
#root textarea {
  outline: none;
}
