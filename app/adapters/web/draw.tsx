import { flushSync } from 'react-dom';
import { createRoot } from 'react-dom/client';
import { App } from '../../src/App';
import type { Device } from '../../src/core/device';

export function draw(device: Device) {
  const root = document.body.appendChild(Object.assign(document.createElement('div'), { id: 'root' }));
  // Left for a later task, the first screen would wait while the browser writes this file's code cache.
  flushSync(() => createRoot(root).render(<App device={device} />));
}
