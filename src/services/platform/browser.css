:root {
  /* Makes scroll bars, date inputs and autofill dark. */
  color-scheme: dark;
  scrollbar-width: thin;
}
