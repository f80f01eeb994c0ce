<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="dark" />
    <meta name="theme-color" content="#000000" />
    <title>Shelf</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        background: #000000;
      }
      body {
        overflow: hidden;
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
      }
      /* The router takes a covered screen out of the layout, where its lists lose their place. */
      [aria-hidden="true"][style*="display: none"] {
        display: flex !important;
        visibility: hidden;
      }
      * {
        scrollbar-width: none;
      }
      :focus-visible {
        outline: 2px solid #fba952;
        outline-offset: -2px;
      }
      /* A field shows its focus on the frame around it. */
      input:focus-visible,
      textarea:focus-visible {
        outline: none;
      }
      button {
        user-select: none;
      }
      textarea {
        resize: none;
      }
      input::-webkit-search-cancel-button {
        display: none;
      }
    </style>
  </head>
  <body>
    <noscript>Shelf needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
