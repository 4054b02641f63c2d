<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/preview.css" />
    <link rel="stylesheet" href="/panel.css" />
  </head>
  <body>
    <div id="root"></div>
    <div id="phone"></div>
    <aside id="panel" aria-label="Simulated device"></aside>
  </body>
</html>
