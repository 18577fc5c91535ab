import { createElement } from 'react';
import { createRoot } from 'react-dom/client';
import { createApp } from '../../src/app';
import type { Capabilities } from '../../src/capabilities';

export function startInBrowser(capabilities: Capabilities) {
  const root = document.body.appendChild(Object.assign(document.createElement('div'), { id: 'root' }));
  createRoot(root).render(createElement(createApp(capabilities).App));
}
