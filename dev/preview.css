/* Makes the browser preview behave like a phone. A phone's bundle ignores this file. */

input,
textarea {
  min-width: 0;
  outline: none;
}

/* A covered screen keeps its size, or else FlashList would measure each of its rows as 0 high. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* react-native-web ignores `thumbColor` while a switch is on. */
div:has(+ input[role='switch']:checked) {
  background-color: white !important;
}
