<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      #root:empty::before {
        content: '';
        width: 96px;
        height: 96px;
        margin: auto;
        border-radius: 24px;
        background: url(/icon-192.png) center / cover;
      }
    </style>
  </head>
  <body>
    <noscript>Dive Community needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
