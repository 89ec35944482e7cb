<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <meta name="color-scheme" content="light dark" />
    <title>Coulisses</title>
    <link rel="icon" href="/icon.svg" />
    <link rel="preload" href="/fonts/inter-latin-400-normal.woff2" as="font" crossorigin />
    <link rel="preload" href="/fonts/inter-latin-600-normal.woff2" as="font" crossorigin />
    <link rel="preload" href="/fonts/fraunces-latin-600-normal.woff2" as="font" crossorigin />
    <link rel="stylesheet" href="/fonts.css" />
    <link rel="stylesheet" href="/page.css" />
  </head>
  <body>
    <noscript>Coulisses needs JavaScript. Coulisses a besoin de JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
