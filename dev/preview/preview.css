@font-face {
  font-family: Inter;
  font-weight: 400;
  src: url('../../assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter;
  font-weight: 500;
  src: url('../../assets/fonts/Inter-Medium.ttf');
}
@font-face {
  font-family: Inter;
  font-weight: 600;
  src: url('../../assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: Inter;
  font-weight: 700;
  src: url('../../assets/fonts/Inter-Bold.ttf');
}

body,
#root {
  display: flex;
  flex: 1;
  height: 100dvh;
  overflow: hidden;
}

/* A phone draws no focus ring: the field's own border shows the focus. */
input:focus,
textarea:focus {
  outline: none;
}

/* A phone's multiline input grows with its text. */
textarea {
  field-sizing: content;
}

/* In a desktop window, the app sits in a phone-sized frame. The transform keeps modals inside it. */
@media (min-width: 1100px) {
  html {
    display: grid;
    place-content: center;
    height: 100%;
    background: #e2e8f0;
  }
  body,
  #root {
    width: 390px;
    height: min(844px, 96dvh);
  }
  body {
    border-radius: 32px;
    transform: translateZ(0);
  }
}

/* The stand-in for the phone's pickers. */
dialog[open] {
  display: grid;
  gap: 8px;
  width: 300px;
  padding: 20px;
  border-radius: 16px;
  font:
    14px Inter,
    sans-serif;
  color-scheme: light dark;
}
dialog::backdrop {
  background: rgb(0 0 0 / 50%);
}
dialog h2 {
  font-size: 18px;
  font-weight: 700;
}
dialog :is(button, input) {
  width: 100%;
  min-height: 44px;
  padding: 10px 12px;
  border: 1px solid rgb(128 128 128 / 40%);
  border-radius: 12px;
}
