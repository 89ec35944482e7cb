html,
body,
#root {
  display: flex;
  flex: 1;
  height: 100%;
  overflow: hidden;
}
body {
  background: light-dark(#faf6f0, #141211);
}
:focus-visible {
  outline: 2px solid light-dark(#1c1917, #f4eee6);
  outline-offset: -2px;
}
