html {
  color-scheme: light dark;
  background: light-dark(#f1f8fa, #13122a);
  font-family: -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;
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
  flex-direction: column;
}

svg {
  flex-shrink: 0;
}

:focus-visible {
  outline: 2px solid light-dark(#00666b, #6fe3dc);
  outline-offset: -2px;
}
