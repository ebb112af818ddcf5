.preview-panel,
.preview-other-app,
.preview-notification {
  font:
    14px/1.45 Inter_400Regular,
    sans-serif;
}

/* The app draws its own focus border, and a phone reserves no scrollbar behind a sheet. */
body input,
body textarea {
  outline: none;
}
html {
  scrollbar-gutter: auto !important;
}

/* On a wide window the body is the phone. Its transform keeps sheets and modals inside it. */
@media (min-width: 760px) {
  html {
    overflow: hidden;
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 32px;
    background: #dce3ea;
  }
  html body {
    flex: none;
    width: 390px;
    height: min(844px, 100vh);
    border-radius: 44px;
    overflow: clip;
    transform: translateZ(0);
    box-shadow: 0 20px 60px rgb(12 17 27 / 25%);
  }
}

.preview-panel {
  width: 290px;
  color: #131b2b;
}
.preview-panel h2 {
  margin: 20px 0 6px;
  font:
    15px Inter_600SemiBold,
    sans-serif;
}
.preview-panel p {
  margin: 4px 0;
}
.preview-panel label {
  display: flex;
  justify-content: space-between;
  margin: 6px 0;
  text-transform: capitalize;
}
.preview-panel select {
  width: 175px;
}

.preview-other-app {
  position: fixed;
  inset: 0;
  z-index: 2000000;
  display: grid;
  place-content: center;
  gap: 16px;
  padding: 24px;
  text-align: center;
  color: white;
  background: #131b2b;
}
.preview-other-app strong {
  font-size: 20px;
  overflow-wrap: anywhere;
}
.preview-other-app button {
  padding: 14px 24px;
  border: 0;
  border-radius: 24px;
  font: inherit;
}

.preview-notification {
  position: fixed;
  inset: 6px 10px auto;
  z-index: 2000000;
  display: grid;
  padding: 10px 16px;
  border: 0;
  border-radius: 18px;
  text-align: left;
  color: white;
  background: #273143;
}

/* React Native Web's modals belong above sheets, and place their content by window coordinates. */
body > div:not(#root):has([aria-modal]) {
  position: fixed;
  inset: 0;
  z-index: 1000000;
  transform: translateZ(0);
}

@media (min-width: 760px) {
  body > div:not(#root):has([aria-modal]) {
    inset: calc(50% - 50vh) auto auto calc(356px - 50vw);
    width: 100vw;
    height: 100vh;
  }
}

/* A covered screen keeps its layout, as on a phone. At zero height FlashList would mount every row. */
[aria-hidden="true"][style*="display: none"] {
  display: flex !important;
  visibility: hidden;
}
