/* Keeps the app at a phone's width in a desktop window. */
@media (min-width: 600px) {
  html {
    background: #1f2937;
  }

  body {
    width: 412px;
    margin: 0 auto !important;
    /* Makes the body the containing block of sheets and dialogs, which have a fixed position. */
    contain: strict;
  }
}
