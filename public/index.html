<!doctype html>
<html lang="ar" dir="rtl">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #f6f3ed;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #161a26;
        }
      }
      #root {
        display: flex;
      }
      /* The router takes a covered screen out of the layout, where its lists would measure nothing and lose their place. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
    </style>
  </head>
  <body>
    <noscript>يحتاج التطبيق إلى تفعيل جافاسكربت في المتصفح.</noscript>
    <div id="root"></div>
  </body>
</html>
