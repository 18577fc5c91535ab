import { delay } from 'es-toolkit';
import { config as configureZod } from 'zod';
import type { Capabilities } from '../../src/capabilities';
import { startDevice } from '../../src/startDevice';

/** About what a slow phone would lose by drawing Home empty, and again for each reply. */
const WAIT_FOR_DATA_MS = 400;

async function drawWhenReady(device: ReturnType<typeof startDevice>) {
  await device.restoring;
  const { draw } = await import('./draw');
  await Promise.race([device.readingAhead, delay(WAIT_FOR_DATA_MS)]);
  draw(device);
}

export function startInBrowser(capabilities: Capabilities) {
  // The content policy forbids compiling code, which zod would otherwise try.
  configureZod({ jitless: true });
  void drawWhenReady(startDevice(capabilities));
}
