<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icon-maskable.png" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      html {
        color-scheme: light dark;
      }
      body {
        overflow: hidden;
        background: light-dark(#e3d8ca, #1e130e);
      }
      #root {
        display: flex;
      }
      /* As on a device, scroll bars take no room, and a resize leaves scroll positions alone. */
      * {
        scrollbar-width: none;
        overflow-anchor: none;
      }
      textarea {
        field-sizing: content;
      }
      :focus-visible {
        outline: 2px solid light-dark(#1e130e, #f4ece3) !important;
        outline-offset: -2px;
        box-shadow: inset 0 0 0 4px light-dark(#f4ece3, #1e130e);
      }
      [tabindex='-1']:focus-visible {
        outline: none !important;
        box-shadow: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
