<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <link rel="icon" href="data:," />
    <title>Hereabouts preview</title>
    <style>
      body {
        display: flex;
        flex-wrap: wrap;
        justify-content: center;
        gap: 32px;
        margin: 24px;
        background: #ece5da;
        color: #1b1712;
        font: 14px system-ui;
      }
      iframe {
        width: 390px;
        height: min(844px, 100vh - 48px);
        border: 0;
        border-radius: 32px;
        box-shadow: 0 8px 32px #0003;
      }
      fieldset {
        display: grid;
        gap: 8px;
        width: 260px;
        margin-bottom: 12px;
        border: 1px solid #cdbfae;
        border-radius: 12px;
      }
      label {
        display: flex;
        justify-content: space-between;
        align-items: center;
        gap: 12px;
        overflow-wrap: anywhere;
      }
      input:not([type='checkbox']),
      select {
        width: 120px;
        box-sizing: border-box;
      }
    </style>
  </head>
  <body>
    <iframe src="/" title="Hereabouts"></iframe>
    <aside id="panel"></aside>
    <script type="module" src="./DevicePanel.tsx"></script>
  </body>
</html>
