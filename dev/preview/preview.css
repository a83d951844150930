@font-face {
  font-family: PlayfairDisplay-Bold;
  src: url('../../assets/fonts/PlayfairDisplay-Bold.ttf');
}
@font-face {
  font-family: EBGaramond-SemiBold;
  src: url('../../assets/fonts/EBGaramond-SemiBold.ttf');
}
@font-face {
  font-family: Roboto-Regular;
  src: url('../../assets/fonts/Roboto-Regular.ttf');
}
@font-face {
  font-family: Roboto-Medium;
  src: url('../../assets/fonts/Roboto-Medium.ttf');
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
}
#root {
  display: flex;
}

/* A phone draws neither focus rings around inputs nor permanent scroll bars. */
input,
textarea {
  outline: none;
}
* {
  scrollbar-width: none;
}

/* react-native-web ignores `thumbColor` while a switch is on. */
div:has(+ input[role='switch']) {
  background-color: #fff !important;
}
