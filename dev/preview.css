@font-face {
  font-family: Ionicons;
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}

@font-face {
  font-family: PlusJakartaSans-Medium;
  src: url('../assets/fonts/PlusJakartaSans-Medium.ttf');
}

@font-face {
  font-family: PlusJakartaSans-Bold;
  src: url('../assets/fonts/PlusJakartaSans-Bold.ttf');
}

@font-face {
  font-family: PlusJakartaSans-ExtraBold;
  src: url('../assets/fonts/PlusJakartaSans-ExtraBold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: clip;
}

#root {
  display: flex;
}

/* A phone draws neither scroll bars nor an outline around a focused field. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

textarea {
  field-sizing: content;
}

/*
 * A covered screen keeps its layout on a phone, but has `display: none` on the web. A panel would
 * measure 0 there, where all its snap points coincide, and would return at the first one.
 */
[aria-hidden='true'][style*='display: none']:has([data-testid='panel']) {
  display: flex !important;
  visibility: hidden;
}
