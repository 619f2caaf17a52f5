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
