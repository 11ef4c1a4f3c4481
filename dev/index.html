<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Periphon</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      #splash {
        position: fixed;
        inset: 0;
        z-index: 10;
        display: grid;
        place-items: center;
        background: #0e1415;
        color: #82d3e0;
        font: 700 28px system-ui;
      }
      #simulation {
        position: fixed;
        top: 0;
        right: 0;
        z-index: 20;
        font: 13px system-ui;
        color: #dee3e5;
        color-scheme: dark;
      }
      #simulation > details {
        max-height: 100vh;
        overflow: auto;
        background: #171d1ef2;
        border-radius: 0 0 0 8px;
      }
      #simulation > details[open] {
        width: 260px;
      }
      #simulation summary {
        padding: 0 8px;
        font-size: 10px;
        line-height: 12px;
        cursor: pointer;
      }
      #simulation fieldset {
        display: grid;
        gap: 6px;
        min-width: 0;
        margin: 8px;
        border: 1px solid #3f484a;
        border-radius: 8px;
      }
      #simulation label {
        display: flex;
        align-items: center;
        justify-content: space-between;
        gap: 8px;
      }
      #simulation select,
      #simulation input {
        max-width: 130px;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <div id="simulation"></div>
    <div id="splash">Periphon</div>
  </body>
</html>
