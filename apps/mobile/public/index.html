<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, interactive-widget=resizes-content" />
    <meta name="color-scheme" content="dark" />
    <title>%WEB_TITLE%</title>
  </head>
  <body>
    <noscript>The diary needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
