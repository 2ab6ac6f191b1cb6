/* A phone draws no focus ring inside a text field; the app's own border shows the focus. */
input:focus,
textarea:focus {
  outline: none;
}
