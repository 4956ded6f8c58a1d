/* Makes the browser behave like a phone where the two differ. */

:root {
  color-scheme: light dark;
}
* {
  scrollbar-width: none;
}

input:focus,
textarea:focus {
  outline: none;
}

/* A post's long-press gesture does not stop a finger from scrolling the thread. */
[role='article'] {
  touch-action: pan-y !important;
}

/* A multiline input grows with its text. */
textarea {
  field-sizing: content;
}

/* React Native swaps left and right text alignment in a right-to-left layout. */
[dir='rtl'] [style*='text-align: left']:not(input, textarea) {
  text-align: right !important;
}
[dir='rtl'] [style*='text-align: right']:not(input, textarea) {
  text-align: left !important;
}

/* A placeholder has the layout's direction. A browser treats an empty input as left-to-right. */
[dir='rtl'] :placeholder-shown {
  direction: rtl;
}

.date-time-input {
  padding: 12px;
  border: 1px solid gray;
  border-radius: 14px;
  font: 17px Rubik_400Regular;
}

@media (min-width: 600px) {
  body {
    display: flex;
    align-items: center;
    justify-content: center;
    background: light-dark(#dedcea, #05040c);
  }
  #root {
    flex: none !important;
    width: 390px;
    max-height: 844px;
    overflow: hidden;
    border-radius: 28px;
  }
}

/* A browser would scroll an opening sheet's container to reveal its focused field. */
[role='dialog'] > div {
  overflow: clip !important;
}
