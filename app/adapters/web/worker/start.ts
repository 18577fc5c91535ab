import { serveAppShell } from './appShell';
import { handlePushes } from './pushes';

/** All that the service worker does. `build` lists the app's files. */
export function startWorker(build: ServiceWorkerGlobalScope['__WB_MANIFEST']) {
  serveAppShell(build);
  handlePushes();
}
