<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Dotkeep</title>
    <link rel="icon" href="/icon.svg" />
    <style>
      @font-face {
        font-family: Ionicons;
        src: url(/fonts/ionicons);
      }
      @font-face {
        font-family: Roboto;
        font-weight: 100 900;
        src: url(/fonts/roboto);
      }
      :root {
        color-scheme: light dark;
        --safe-area: 47px 0 34px;
      }
      @media (max-height: 700px) {
        :root {
          --safe-area: 20px 0 0;
        }
      }
      * {
        scrollbar-width: none;
      }
      body {
        margin: 0;
      }
      input,
      textarea {
        outline: 0;
      }
      #root {
        display: flex;
        height: 100dvh;
        overflow: clip;
      }
      /* The safe-area library measures the padding of this probe element. */
      body > div[style*='safe-area-inset'] {
        padding: var(--safe-area) !important;
      }
      /* In a screen with no size, FlashList would mount every row. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
      /* The web renderer draws an older, smaller switch than either phone does. */
      div:has(> [role='switch']) {
        width: 51px !important;
        height: 31px !important;
      }
      div:has(> [role='switch']) > :nth-child(1) {
        height: 100%;
        border-radius: 16px !important;
      }
      div:has(> [role='switch']) > :nth-child(2) {
        width: 27px !important;
        height: 27px !important;
        margin: 2px !important;
        background: #fff !important;
      }
      div:has(> [role='switch']:checked) > :nth-child(2) {
        margin-left: -29px !important;
      }
      .notification {
        position: fixed;
        inset: 12px 12px auto;
        padding: 12px 16px;
        border: 0;
        border-radius: 20px;
        background: light-dark(#fff, #3a3a3d);
        box-shadow: 0 8px 32px #0005;
        font:
          14px/1.4 Roboto,
          sans-serif;
        text-align: left;
        white-space: pre-line;
      }
      .notification strong {
        display: block;
      }
    </style>
  </head>
  <body>
    <main id="root"></main>
    <script src="/dev/index.bundle?platform=web"></script>
  </body>
</html>
