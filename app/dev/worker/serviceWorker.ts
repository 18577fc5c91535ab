import { registerRoute } from 'workbox-routing';
import { NetworkFirst } from 'workbox-strategies';
import { SERVER_PATHS } from '../../adapters/web/worker/appShell';
import { startWorker } from '../../adapters/web/worker/start';

declare const self: ServiceWorkerGlobalScope;

const build = self.__WB_MANIFEST;

// Served from source, the app has no list of files. Keeping those that it has used lets it open offline all the same.
if (build.length === 0) {
  const cacheKeyWillBeUsed = ({ request }: { request: Request }) =>
    Promise.resolve(request.mode === 'navigate' ? '/' : request);
  registerRoute(
    ({ url, sameOrigin }) => sameOrigin && !SERVER_PATHS.test(url.pathname),
    new NetworkFirst({ plugins: [{ cacheKeyWillBeUsed }], matchOptions: { ignoreVary: true } }),
  );
}
startWorker(build);
