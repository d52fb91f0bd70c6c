<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        hyphens: auto;
        hyphenate-limit-chars: 14 5 5;
      }
      #root {
        display: flex;
      }
      :focus-visible {
        outline: 2px solid var(--accent);
        outline-offset: -2px;
      }
      [role='button']:focus-visible,
      [role='tab']:focus-visible {
        outline-offset: 1px;
      }
    </style>
  </head>
  <body>
    <noscript>Nahstelle braucht JavaScript. Nahstelle needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
