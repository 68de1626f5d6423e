html {
  height: 100%;
  overflow: hidden;
  color-scheme: light dark;
  background: light-dark(#dfe9e4, #070a09);
}

/* The transform makes the body the containing block of fixed elements, such as modals. */
body {
  height: 100%;
  margin: 0;
  overflow: clip;
  transform: translateZ(0);
}

#root {
  display: flex;
  height: 100%;
}

/* A phone draws no focus ring in a text field: the app's own border shows the focus. */
input,
textarea {
  outline: none;
}

/*
 * The navigator hides a covered screen with `display: none`. FlashList then measures rows of zero
 * height, mounts all of them and loses its scroll offset.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* An inactive tab is only drawn behind the active one, so the Tab key would still reach it. */
[style*='z-index: -1'] [aria-hidden='true'] {
  visibility: hidden;
}

@media (min-width: 600px) {
  html {
    display: grid;
    place-items: center;
  }

  body {
    width: 390px;
    height: min(844px, 100vh - 40px);
    border-radius: 28px;
    box-shadow:
      0 0 0 8px light-dark(#1a202c, #2b3431),
      0 24px 60px rgb(0 0 0 / 30%);
  }

  * {
    scrollbar-width: none;
  }
}

#system-banners {
  position: fixed;
  inset: 8px 8px auto;
  z-index: 10000;
  display: grid;
  gap: 8px;
  pointer-events: none;
}

.system-banner {
  display: grid;
  padding: 12px 16px;
  border: 0;
  border-radius: 16px;
  background: light-dark(#1a202c, #e8edeb);
  box-shadow: 0 8px 24px rgb(0 0 0 / 25%);
  color: light-dark(#ffffff, #1a202c);
  font: 14px/20px Inter-Regular;
  text-align: left;
  overflow-wrap: anywhere;
}

.system-banner strong {
  font: 14px/20px Inter-SemiBold;
}

button.system-banner {
  cursor: pointer;
  pointer-events: auto;
}

.web-view {
  flex: 1;
  width: 100%;
  border: 0;
}

.date-time-input {
  box-sizing: border-box;
  width: 100%;
  padding: 14px 16px;
  border: 1px solid GrayText;
  border-radius: 12px;
  background: transparent;
  font: 18px/24px Inter-Medium;
}
