<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'self' blob: data:; style-src 'self' 'unsafe-inline'; script-src 'self' blob: 'wasm-unsafe-eval'"
    />
    <link rel="icon" href="/icon.svg" />
    <title>Mistake Notebook</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: light-dark(#fafcff, #10151f);
      }
      #root {
        display: flex;
      }
      /* As on a phone, a press on a control starts no selection. */
      button,
      [role='tab'],
      [role='radio'],
      [role='checkbox'],
      [role='switch'] {
        user-select: none;
      }
    </style>
  </head>
  <body>
    <noscript>Mistake Notebook needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
