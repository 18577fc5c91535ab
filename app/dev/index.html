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
    <script>
      // The first visit loads its source before the service worker is there to keep it, so it is asked for again.
      performance.setResourceTimingBufferSize(5000);
      navigator.serviceWorker?.addEventListener('controllerchange', () => {
        const loaded = performance.getEntriesByType('resource').filter(({ name }) => !name.includes('/api/'));
        for (const { name } of [{ name: '/' }, ...loaded]) fetch(name);
      });
    </script>
    <script type="module" src="/web.ts"></script>
  </head>
  <body></body>
</html>
