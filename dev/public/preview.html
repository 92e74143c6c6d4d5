<!doctype html>
<html lang="en-AU">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Tumbleturn</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      #root {
        display: flex;
        overflow: hidden;
        background: #fff;
      }
      #root:empty::before {
        content: 'Building the app. The first time takes a minute or two.';
        margin: auto;
        padding: 40px;
        font: 15px system-ui;
        text-align: center;
      }
      * {
        scrollbar-width: none;
      }
      input:focus,
      textarea:focus {
        outline: none;
      }
      /* A wide window shows a phone. The transform keeps fixed elements inside it. */
      @media (min-width: 600px) {
        html {
          display: flex;
          overflow: hidden;
          background: #e2e8f0;
        }
        html > body {
          width: 390px;
          height: min(844px, 100vh - 24px);
          margin: auto;
          overflow: hidden;
          border-radius: 40px;
          box-shadow: 0 24px 60px rgba(15, 23, 42, 0.2);
          transform: translateZ(0);
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script src="/dev/preview.bundle?platform=web&dev=true&hot=false" defer></script>
  </body>
</html>
