<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/app-icon.png" />
    <style>
      /* %FONT_FACES% */
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        overscroll-behavior: none;
        -webkit-text-size-adjust: 100%;
        -webkit-tap-highlight-color: transparent;
        background: #1a1a1a;
        color-scheme: dark;
      }
      * {
        /* A double tap must not zoom the page in Safari. */
        touch-action: manipulation;
      }
      #root {
        display: flex;
      }
      .pressable {
        cursor: pointer;
      }
      .pressable:active {
        opacity: 0.7;
      }
      @media (prefers-reduced-motion: no-preference) {
        [data-enter] {
          animation: enter 200ms cubic-bezier(0.33, 1, 0.68, 1);
        }
      }
      [data-enter='rise'] {
        --from: translateY(24px);
      }
      [data-enter='drop'] {
        --from: translateY(-24px);
      }
      [data-enter='grow'] {
        --from: scale(0.92);
      }
      [data-enter='fade'] {
        --from: none;
      }
      @keyframes enter {
        from {
          opacity: 0;
          transform: var(--from);
        }
      }
      .tap-shield {
        position: fixed;
        z-index: 10000;
        aspect-ratio: 1;
        translate: -50% -50%;
        border-radius: 50%;
        cursor: pointer;
      }
      [data-settling],
      [data-settling] * {
        pointer-events: none !important;
      }
      textarea {
        field-sizing: content;
      }
    </style>
  </head>
  <body>
    <noscript>Beach Volleyball Club needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
