<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="dark" />
    <title>TD</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        background: #000;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* A word wider than its box breaks, as it does on a phone. */
      body [dir='auto'] {
        overflow-wrap: anywhere;
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
