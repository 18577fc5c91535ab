import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { compression } from 'vite-plugin-compression2';

// The project has no such twins of its own, but React Native's libraries ship theirs as `.web.js`.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

/** The root folder, `entry` or `dev`, is given by whoever runs Vite. It alone decides what is built in. */
export default defineConfig(({ mode }) => ({
  plugins: [react(), mode === 'production' && compression({ algorithms: ['brotliCompress', 'gzip'] })],
  publicDir: '../public',
  define: { __DEV__: mode === 'development', global: 'globalThis' },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
  build: { chunkSizeWarningLimit: 1000, reportCompressedSize: false },
}));
