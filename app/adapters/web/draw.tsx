import { createRoot } from 'react-dom/client';
import { App } from '../../src/App';
import type { Device } from '../../src/core/device';

export function draw(device: Device) {
  const root = document.body.appendChild(Object.assign(document.createElement('div'), { id: 'root' }));
  createRoot(root).render(<App device={device} />);
}
