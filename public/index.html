<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #fff9f4;
      }
      #root {
        display: flex;
      }
      /* A multiline field grows with its text, as it does on a phone. */
      textarea {
        field-sizing: content;
        max-height: 50vh;
      }
      /* The splash screen: visible until the app renders. */
      #root:empty {
        background: url('/splash-light.svg') center / 220px no-repeat;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #17120f;
        }
        #root:empty {
          background-image: url('/splash-dark.svg');
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
