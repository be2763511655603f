<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Bike Computer</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/workbench.css" />
    <link rel="stylesheet" href="/watch.css" />
  </head>
  <body>
    <div id="root"></div>
    <aside id="panels" aria-label="Workbench"></aside>
  </body>
</html>
