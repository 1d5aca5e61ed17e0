<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>Stickleaf</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: clip;
        overscroll-behavior: none;
        background: #efe8d8;
      }
      /* As on a phone: a drag selects no text, and a pinch doesn't zoom the window. */
      #root {
        display: flex;
        user-select: none;
        touch-action: pan-x pan-y;
      }
      /* The tray's clipping box would scroll to reveal a button that is still sliding in. */
      [role='dialog'] [style*='overflow: hidden'] {
        overflow: clip !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
