<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="description" content="Mandi prices, a marketplace and account books for India's farm trade." />
    <title>Tarazu</title>
    <link rel="icon" href="/icon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/icon-apple.png" />
    <style>
      :root {
        color-scheme: light dark;
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        background: light-dark(#ffffff, #16171a);
      }
      #root {
        display: flex;
      }
      #launch {
        position: fixed;
        inset: 0;
        display: grid;
        place-content: center;
        justify-items: center;
        gap: 16px;
        font:
          600 22px system-ui,
          sans-serif;
      }
      /* A list keeps its rows in the screen's column, but the wheel scrolls it from the margins too. */
      main {
        container-type: inline-size;
      }
      main [data-list] {
        margin-inline: calc(50% - 50cqw);
        padding-inline: calc(50cqw - 50%);
      }
      div:focus-visible,
      button:focus-visible,
      a:focus-visible {
        outline: 2px solid light-dark(#18181b, #f4f4f5);
        outline-offset: -2px;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <div id="launch">
      <img src="/icon.svg" width="72" height="72" alt="" />
      <span>Tarazu · <span lang="hi">तराज़ू</span></span>
    </div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
