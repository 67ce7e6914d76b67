<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <link rel="icon" href="data:," />
    <title>Jangwa</title>
    <style>
      html,
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      body {
        --system-font: -apple-system, BlinkMacSystemFont, Inter, Roboto, 'Segoe UI', sans-serif;
        display: grid;
        place-items: center;
        background: light-dark(#e8ecef, #222a31);
      }
      #root {
        display: flex;
        width: 100vw;
        height: 100dvh;
        overflow: clip;
      }
      /* On a desktop the app keeps the size of a phone. */
      @media (min-width: 520px) {
        #root {
          width: 390px;
          max-height: 844px;
          border-radius: 24px;
        }
      }
      * {
        scrollbar-width: none;
      }
      #root :is([dir='auto'], h1, input, textarea) {
        font-family: var(--system-font);
      }
      /* Text follows the phone's flexbox defaults, unless its style overrides them. */
      :where(#root [dir='auto']) {
        flex-shrink: 0;
        min-width: 0;
        max-width: 100%;
      }
      input,
      textarea {
        font-family: var(--system-font) !important;
        outline: none;
      }
      /* A multiline field grows with its text, as on a phone. */
      textarea {
        field-sizing: content;
      }
      /* Draws react-native-web's switch as a phone does. */
      div:has(> input[role='switch']) {
        width: 50px !important;
        height: 30px !important;
      }
      div:has(> input[role='switch']) > div:first-child {
        height: 100%;
        border-radius: 15px !important;
      }
      div:has(> input[role='switch']) > div:nth-child(2) {
        width: 26px !important;
        height: 26px !important;
        inset-inline: 2px auto !important;
        top: 2px;
        margin: 0 !important;
        box-shadow: none !important;
      }
      div:has(> input[role='switch']:checked) > div:nth-child(2) {
        inset-inline-start: 22px !important;
      }
      /* A phone swaps `left` and `right` in a right-to-left layout, which a slider's fill relies on. */
      [dir='rtl'] div:has(> div > [role='slider']) {
        direction: ltr;
        scale: -1 1;
      }
      [dir='rtl'] div:has(> [role='slider']) {
        scale: -1 1;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
