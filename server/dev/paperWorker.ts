import { paperProcess } from '../adapters/paperProcess';

/** The real worker, run from its source. */
export const sourcePaperWorker = () => paperProcess(new URL('../entry/paperWorker.ts', import.meta.url));
