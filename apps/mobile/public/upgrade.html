<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="color-scheme" content="light dark">
    <title>Personal Asset Organizer</title>
    <link rel="icon" href="data:,">
    <script type="module" src="/app/upgrade.js"></script>
  </head>
</html>
