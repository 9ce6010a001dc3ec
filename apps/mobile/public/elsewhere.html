<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light dark">
    <title>Personal Asset Organizer</title>
    <link rel="icon" href="/app/icon.svg">
  </head>
  <body style="padding: 32px; font: 17px / 25px system-ui, sans-serif">
    <h1>The app is open in another tab</h1>
    <p>Everything you saved is there. You can close this tab, or <a href="/app/">come back to it here</a>.</p>
  </body>
</html>
