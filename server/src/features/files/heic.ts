import { once } from 'node:events';
import { createRequire } from 'node:module';
import { Worker } from 'node:worker_threads';
import { MINUTE, PHOTO_MAX_INPUT_PIXELS } from '@online-classes/contract';

// The decoder is WebAssembly, which would hold up every request for seconds and never give its memory back.
// So it gets a thread that ends with the photo. The thread's code is text, so that it needs no build of its own.
const DECODE = `
  const { parentPort, workerData: { library, buffer, maxPixels } } = require('node:worker_threads');
  require(library).all({ buffer }).then(async ([{ width, height, decode }]) => {
    const pixels = width * height > maxPixels ? undefined : (await decode()).data;
    parentPort.postMessage({ width, height, pixels }, pixels && [pixels.buffer]);
  });
`;

/** Upright RGBA pixels, or none if there are too many. sharp's own build cannot read HEIC. */
export async function decodeHeic(buffer: Buffer) {
  const library = createRequire(import.meta.url).resolve('heic-decode');
  const workerData = { library, buffer, maxPixels: PHOTO_MAX_INPUT_PIXELS };
  const thread = new Worker(DECODE, { eval: true, workerData, execArgv: [], stdout: true });
  const signal = AbortSignal.timeout(MINUTE);
  const [image] = (await once(thread, 'message', { signal }).finally(() => void thread.terminate())) as [
    { width: number; height: number; pixels?: Uint8ClampedArray },
  ];
  return image;
}
