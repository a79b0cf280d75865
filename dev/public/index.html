<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Tessera</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        overflow: hidden;
        background: #3a3d45;
      }
      body {
        margin: 0;
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: none;
      }
      /* On a desktop the body is the phone's screen. The transform keeps dialogs inside it. */
      @media (min-width: 900px) {
        body {
          width: 412px;
          height: min(915px, 100vh - 32px);
          margin: max(16px, (100vh - 915px) / 2) auto;
          transform: translateX(-180px);
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
