html {
  --phone-width: 390px;
  --phone-height: 800px;
  color-scheme: light dark;
  background: light-dark(#dfe1e6, #202227);
}

/* The body is the phone. Its transform keeps sheets, which are fixed, on the phone's screen. */
body {
  width: var(--phone-width);
  height: min(var(--phone-height), 100vh - 48px);
  margin: 24px 32px;
  transform: translate(0);
  border-radius: 20px;
  box-shadow: 0 0 0 8px light-dark(#15161a, #464a53);
}

#root,
body > div > div {
  border-radius: 20px;
  overflow: hidden;
}

#root {
  display: flex;
  height: 100%;
  user-select: none;
}

/* react-native-web ignores `thumbColor` while a switch is on. */
#root div:has(+ [role='switch']) {
  background-color: #fff !important;
}

#panels {
  position: absolute;
  top: -8px;
  left: calc(100% + 32px);
  width: max(300px, 100vw - var(--phone-width) - 88px);
  height: calc(100vh - 32px);
  overflow-y: auto;
  font:
    14px/1.4 Barlow_500Medium,
    system-ui,
    sans-serif;
}

/* With no room for the panels beside it, the phone fills the window and they go below it. */
@media (width < 780px) {
  body {
    width: min(var(--phone-width), 100%);
    height: 100dvh;
    margin: 0 auto;
    box-shadow: none;
  }

  #root,
  body > div > div {
    border-radius: 0;
  }

  #panels {
    top: calc(100% + 12px);
    left: 0;
    width: 100%;
    height: auto;
  }
}

.panels {
  columns: 280px;
  column-gap: 12px;
}

.panel {
  display: grid;
  gap: 8px;
  margin-bottom: 12px;
  padding: 12px 16px 16px;
  break-inside: avoid;
  border-radius: 12px;
  background: light-dark(#fff, #2c2f36);

  h2 {
    margin: 0;
    font:
      18px BarlowSemiCondensed_600SemiBold,
      system-ui,
      sans-serif;
  }

  p {
    margin: 0;
    color: light-dark(#52565e, #b4b8c0);
  }

  > label {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 12px;
  }

  > button,
  select {
    padding: 4px 8px;
    font: inherit;
  }
}
