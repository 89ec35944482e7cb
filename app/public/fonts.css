@font-face {
  font-family: Inter;
  font-weight: 400;
  font-display: swap;
  src: url("/fonts/inter-latin-ext-400-normal.woff2");
  unicode-range: U+0100-02BA, U+02BD-02C5, U+1E00-1EFF, U+20A0-20AB, U+20AD-20C4;
}
@font-face {
  font-family: Inter;
  font-weight: 400;
  font-display: swap;
  src: url("/fonts/inter-latin-400-normal.woff2");
  unicode-range: U+0000-00FF, U+0131, U+0152-0153, U+02BB-02BC, U+2000-206F, U+20AC, U+2122, U+2212;
}
@font-face {
  font-family: Inter;
  font-weight: 600;
  font-display: swap;
  src: url("/fonts/inter-latin-ext-600-normal.woff2");
  unicode-range: U+0100-02BA, U+02BD-02C5, U+1E00-1EFF, U+20A0-20AB, U+20AD-20C4;
}
@font-face {
  font-family: Inter;
  font-weight: 600;
  font-display: swap;
  src: url("/fonts/inter-latin-600-normal.woff2");
  unicode-range: U+0000-00FF, U+0131, U+0152-0153, U+02BB-02BC, U+2000-206F, U+20AC, U+2122, U+2212;
}
@font-face {
  font-family: Fraunces;
  font-weight: 600;
  font-display: swap;
  src: url("/fonts/fraunces-latin-ext-600-normal.woff2");
  unicode-range: U+0100-02BA, U+02BD-02C5, U+1E00-1EFF, U+20A0-20AB, U+20AD-20C4;
}
@font-face {
  font-family: Fraunces;
  font-weight: 600;
  font-display: swap;
  src: url("/fonts/fraunces-latin-600-normal.woff2");
  unicode-range: U+0000-00FF, U+0131, U+0152-0153, U+02BB-02BC, U+2000-206F, U+20AC, U+2122, U+2212;
}
