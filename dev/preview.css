@font-face {
  font-family: Roboto-Regular;
  src: url('../src/assets/fonts/Roboto-Regular.ttf');
}
@font-face {
  font-family: Roboto-Medium;
  src: url('../src/assets/fonts/Roboto-Medium.ttf');
}
@font-face {
  font-family: Roboto-Bold;
  src: url('../src/assets/fonts/Roboto-Bold.ttf');
}
@font-face {
  font-family: Ionicons;
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #000;
}
#root {
  display: flex;
  flex-direction: column;
}

/* A phone draws no focus ring; the app's fields draw their own border. */
input:focus,
textarea:focus {
  outline: none;
}

.preview-page {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 48px;
  background: #3f434a;
  color: #fff;
  font:
    15px/1.4 Roboto-Regular,
    sans-serif;
}
/* The frame has no system bars, so its height is what they leave of a 390 × 844 phone. */
.preview-page iframe {
  width: 390px;
  height: min(771px, 100vh - 56px);
  border: solid #111;
  border-width: 20px 10px;
  border-radius: 36px;
  background: #000;
}
.preview-page aside {
  display: grid;
  gap: 10px;
  width: 220px;
}
.preview-page h1,
.preview-page p {
  margin: 0;
}
.preview-page button {
  padding: 12px;
  border: 0;
  border-radius: 10px;
  background: #1f1f23;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
.preview-page output {
  min-height: 42px;
}

@media (max-width: 759px) {
  .preview-page iframe {
    width: 100%;
    height: 100%;
    border: 0;
    border-radius: 0;
  }
  .preview-page aside {
    display: none;
  }
}

.picker-input {
  padding: 12px;
  border: 1px solid gray;
  border-radius: 12px;
  font: 18px Roboto-Regular;
}
