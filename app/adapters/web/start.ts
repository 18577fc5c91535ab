import type { Capabilities } from '../../src/capabilities';
import { startDevice } from '../../src/startDevice';
import { config as configureZod } from 'zod';

export function startInBrowser(capabilities: Capabilities) {
  // The content policy forbids compiling code, which zod would otherwise try.
  configureZod({ jitless: true });
  const device = startDevice(capabilities);
  void import('./draw').then(({ draw }) => draw(device));
}
