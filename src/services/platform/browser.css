:root {
  /* Makes scroll bars, date inputs and autofill dark. */
  color-scheme: dark;
  scrollbar-width: thin;
}

/* Until the app has loaded. It also has the browser ready its fonts meanwhile. */
#root:empty {
  flex-direction: column;
  align-items: center;
  justify-content: center;
  background: #050505;
  font-family: -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;
}

#root:empty::before {
  content: 'Lintel';
  font-size: 28px;
  font-weight: 700;
}

#root:empty::after {
  content: 'Opening your studio';
  font-size: 15px;
  opacity: 0.65;
}
