<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, minimum-scale=1" />
    <title>Keyfold</title>
    <link rel="icon" href="data:," />
  </head>
  <body>
    <div id="root"><p class="notice" role="status">Loading the preview…</p></div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
