import { startWorker } from '../../adapters/web/worker/start';

declare const self: ServiceWorkerGlobalScope;

startWorker(self.__WB_MANIFEST);
