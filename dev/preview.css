html {
  background: #94a3b8;
}

/* The transform makes the body the containing block of modals, which keeps them in the phone-width column. */
body {
  margin: 0 auto;
  transform: translateZ(0);
}

@media (min-width: 900px) {
  body {
    max-width: 390px;
  }
}

* {
  outline: none;
  scrollbar-width: none;
}

/* A multiline input grows with its text on a phone. */
textarea {
  field-sizing: content;
}

/*
 * A covered screen keeps its layout on a phone. In a browser the router gives it display: none, where FlashList
 * measures every row as 0 points high and mounts all of them.
 */
[aria-hidden="true"][style*="display: none"] {
  display: flex !important;
  visibility: hidden;
}
