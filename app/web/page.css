/* Fraunces is under the SIL Open Font License: see ../assets/fonts/OFL.txt. */
@font-face {
  font-family: Fraunces-SemiBold;
  /* The range stops browsers from synthesizing bold over a face that is already semibold. */
  font-weight: 100 900;
  font-display: swap;
  src: url('./fonts/Fraunces-SemiBold-latin-ext.woff2') format('woff2');
}

@font-face {
  font-family: Fraunces-SemiBold;
  font-weight: 100 900;
  font-display: swap;
  src: url('./fonts/Fraunces-SemiBold-latin.woff2') format('woff2');
}

html,
body,
#root {
  height: 100%;
}

/* Screens scroll in their own scroll views, as on a phone. */
body {
  margin: 0;
  overflow: hidden;
  background: #eef3e6;
}

#root {
  display: flex;
  flex-direction: column;
}

/* An inset ring that follows its container's corners cannot be clipped by that container. */
:where(:focus-visible) {
  border-radius: inherit;
  outline-offset: -2px;
}

@media (prefers-color-scheme: dark) {
  body {
    background: #111a13;
  }
}
