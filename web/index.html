<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, interactive-widget=resizes-content" />
    <meta name="color-scheme" content="only light" />
    <title>Backflow Recorder</title>
    <link rel="icon" href="../src/assets/icon.svg" />
    <link rel="stylesheet" href="./page.css" />
  </head>
  <body>
    <div id="root"></div>
    <noscript>Backflow Recorder needs JavaScript.</noscript>
    <script type="module" src="./main.js"></script>
  </body>
</html>
