import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build } from 'vite';

const app = fileURLToPath(new URL('../../app', import.meta.url));

/** Builds both web entry points once for the whole run. */
export default async function buildWebApps() {
  const folder = await mkdtemp(join(tmpdir(), 'online-classes-'));
  for (const entry of ['dev', 'entry']) {
    await build({
      root: join(app, entry),
      configFile: join(app, 'vite.config.mts'),
      mode: 'test',
      logLevel: 'error',
      build: { outDir: join(folder, entry) },
    });
  }
  process.env.WEB_APPS = folder;
  return () => rm(folder, { recursive: true });
}
