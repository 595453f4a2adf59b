<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Dotkeep preview</title>
    <link rel="icon" href="/icon.svg" />
    <style>
      :root {
        color-scheme: light dark;
      }
      body {
        display: flex;
        align-items: center;
        justify-content: center;
        gap: 48px;
        height: 100dvh;
        margin: 0;
        background: light-dark(#d9dce3, #18181b);
        font:
          15px/1.5 system-ui,
          sans-serif;
      }
      iframe {
        width: 390px;
        height: min(844px, 100dvh - 32px);
        border: 0;
        border-radius: 44px;
        box-shadow:
          0 0 0 8px #0b0b0c,
          0 24px 60px #0006;
      }
      aside {
        width: 300px;
      }
      nav,
      #actions {
        display: flex;
        flex-wrap: wrap;
        gap: 6px;
      }
      a,
      button {
        padding: 6px 12px;
        border: 0;
        border-radius: 16px;
        background: light-dark(#fff, #2d2d30);
        color: inherit;
        font: inherit;
        text-decoration: none;
        cursor: pointer;
      }
      a[aria-current='true'] {
        background: #15803d;
        color: #fff;
      }
      @media (max-width: 800px) {
        iframe {
          width: 100%;
          height: 100%;
          border-radius: 0;
        }
        aside {
          display: none;
        }
      }
    </style>
  </head>
  <body>
    <iframe title="Dotkeep"></iframe>
    <aside>
      <h1>Dotkeep preview</h1>
      <p>
        These are the phone’s screens. Website checks and notifications are
        simulated: no request leaves this page.
      </p>
      <div id="actions"></div>
      <h2>Scenarios</h2>
      <nav id="scenarios"></nav>
    </aside>
    <script>
      document.querySelector('iframe').src = `/phone${location.search}`;
    </script>
  </body>
</html>
