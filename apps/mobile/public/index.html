<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover">
    <title>Personal Asset Organizer</title>
    <link rel="icon" href="/app/icon.svg">
    <link rel="apple-touch-icon" href="/app/icon-512.png">
    <link rel="manifest" href="/app/manifest.webmanifest">
    <style>
      :root { color-scheme: light dark; }
      html, body, #root { height: 100%; }
      body { margin: 0; overflow: hidden; background: light-dark(#f6f3ec, #121614); }
      #root { display: flex; }
      :is(input, textarea):focus-visible { outline: none; }
      :focus-visible { outline: 2px solid light-dark(#174a40, #94d1bb); outline-offset: 1px; }
    </style>
  </head>
  <body>
    <noscript>The app needs JavaScript. Pages for trusted contacts do not.</noscript>
    <div id="root"></div>
  </body>
</html>
