<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>Online Classes</title>
    <link rel="icon" href="/icon.svg" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      @import '../adapters/web/page.css';
    </style>
    <script type="module" async src="/keepSource.ts"></script>
    <script type="module" src="/web.ts"></script>
  </head>
  <body></body>
</html>
