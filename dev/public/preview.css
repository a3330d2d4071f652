:root {
  color-scheme: light dark;
  --background: light-dark(#f5f4ef, #0b1a20);
  --surface: light-dark(#ffffff, #14282f);
  --border: light-dark(#7a8c8c, #6e898f);
  --text: light-dark(#132e33, #eef4f1);
  --danger: light-dark(#b23a2a, #f59c8b);
  --primary: light-dark(#11615f, #7fd3c4);
}

html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  position: relative;
  display: flex;
  height: 100%;
  overflow: clip;
  background: var(--background);
}

/* A phone's scroll indicators take no layout width. */
#root * {
  scrollbar-width: none;
}

/* The app draws its own focus border around a text field. */
#root [dir='auto']:is(input, textarea) {
  outline: none;
}

/* On a phone, a multiline field grows with its text. */
#root textarea {
  field-sizing: content;
}

/* Narrower windows show the app at full size, as a phone or a tablet would. */
@media (min-width: 1025px) {
  body {
    display: grid;
    place-items: center;
    background: light-dark(#dceee9, #16403f);
  }

  #root {
    width: 390px;
    height: min(844px, 100vh - 48px);
    border-radius: 40px;
    box-shadow:
      0 0 0 10px #07141a,
      0 24px 64px rgb(7 20 26 / 35%);
  }
}

.date-time-input {
  box-sizing: border-box;
  width: 100%;
  min-height: 54px;
  padding: 0 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  outline-color: var(--primary);
  outline-offset: -1px;
  background: var(--surface);
  color: var(--text);
  font: 17px Figtree_400Regular;
}

.date-time-input:out-of-range {
  border-color: var(--danger);
  outline-color: var(--danger);
}

.system-notice,
.system-prompt {
  box-sizing: border-box;
  width: min(320px, 100vw - 32px);
  border-radius: 16px;
  font: 15px/21px Figtree_400Regular;
  text-align: center;
}

.system-notice {
  position: fixed;
  top: 6px;
  left: 50%;
  padding: 8px 12px;
  translate: -50%;
  background: var(--text);
  color: var(--background);
  pointer-events: none;
}

.system-prompt {
  padding: 20px 20px 8px;
  border: 0;
  background: var(--surface);
  color: var(--text);
}

.system-prompt::backdrop {
  background: rgb(7 20 26 / 55%);
}

.system-prompt h2 {
  margin: 0;
  font: 17px/22px Figtree_700Bold;
}

.system-prompt form {
  display: flex;
}

.system-prompt button {
  flex: 1;
  min-height: 48px;
  border: 0;
  border-radius: 12px;
  outline-color: var(--primary);
  background: none;
  color: var(--primary);
  font: 17px Figtree_600SemiBold;
  cursor: pointer;
}

/* react-native-web draws a dated switch. These rules give it the shape of the phone's. */
#root div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;

  > div:first-of-type {
    height: 100%;
    border-radius: 16px !important;
  }

  > div:last-of-type {
    width: 27px !important;
    height: 27px !important;
    margin-top: 2px;
    margin-inline-start: 2px !important;
    background: #ffffff !important;
  }

  &:has(> :checked) > div:last-of-type {
    margin-inline-start: -29px !important;
  }
}
