import { createElement } from 'react';
import { createRoot } from 'react-dom/client';
import { config as configureZod } from 'zod';
import { createApp } from '../../src/app';
import type { Capabilities } from '../../src/capabilities';

export function startInBrowser(capabilities: Capabilities) {
  // The content policy forbids compiling code, which zod would otherwise try.
  configureZod({ jitless: true });
  const root = document.body.appendChild(Object.assign(document.createElement('div'), { id: 'root' }));
  createRoot(root).render(createElement(createApp(capabilities).App));
}
