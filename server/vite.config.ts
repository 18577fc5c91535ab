import { defineConfig } from 'vite';

export default defineConfig({
  build: {
    ssr: true,
    rolldownOptions: {
      input: ['entry/server.ts', 'entry/recorder.ts', 'entry/paperWorker.ts', 'entry/cli.ts'],
    },
    target: 'node20',
    sourcemap: true,
  },
  // The contract is TypeScript source, so it is built in. Every other package is loaded from node_modules.
  ssr: { noExternal: ['@online-classes/contract'] },
});
