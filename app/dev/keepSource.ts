// The first visit loads its source before the service worker is there to keep it, so it is asked for again.
performance.setResourceTimingBufferSize(5000);
if ('serviceWorker' in navigator)
  navigator.serviceWorker.addEventListener('controllerchange', () => {
    const loaded = performance.getEntriesByType('resource').filter(({ name }) => !name.includes('/api/'));
    for (const { name } of [{ name: '/' }, ...loaded]) void fetch(name);
  });
