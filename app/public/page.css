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
#splash {
  display: flex;
  flex-direction: column;
  position: fixed;
  inset: 0;
}
:focus-visible {
  outline: 2px solid light-dark(#1c1917, #f4eee6);
  outline-offset: -2px;
}
/* Always, since a change of containment would lay a screen out again. */
main {
  contain: strict;
}
/* A screen under another keeps its layout, so that going back to it measures nothing. The router would discard it. */
@supports (content-visibility: hidden) {
  main[inert],
  #root [aria-hidden="true"][style*="display: none"] {
    /* biome-ignore lint/complexity/noImportantStyles: the router sets its own on the element. */
    display: flex !important;
    content-visibility: hidden;
  }
}
