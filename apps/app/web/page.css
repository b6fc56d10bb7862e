@font-face {
  font-family: Inter;
  font-display: swap;
  font-weight: 100 900;
  src: url('@fontsource-variable/inter/files/inter-latin-wght-normal.woff2') format('woff2');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}
body {
  overflow: hidden;
  background: light-dark(#fafafc, #121218);
}
#root {
  display: flex;
}
* {
  scrollbar-width: thin;
  scrollbar-color: #80809066 transparent;
}
:focus-visible {
  outline: 2px solid #e2632f;
  outline-offset: -2px;
}

/* Styles that React Native has no name for: see `touchAction`. */
[data-touch='pan-y'] {
  touch-action: pan-y;
  user-select: none;
}
[data-touch='none'] {
  touch-action: none;
  user-select: none;
}
