import { expect, test } from 'vitest';
import { run } from '../test/programs';

const PRODUCTION = {
  DATABASE_URL: 'postgres://localhost/unused',
  PUBLIC_URL: 'http://localhost',
  GOOGLE_WEB_CLIENT_ID: 'id.apps.googleusercontent.com',
};

test.concurrent.each([
  [{ REMOTE_JANUS_URLS: 'https://one.example.in, http://two.example.in' }, 'must start with https://'],
  [
    { JANUS_URL: 'ws://127.0.0.1:8188', JANUS_SECRET: 'sixteen-or-more-letters' },
    'RECORDINGS_DIR is not set',
  ],
])('the production server names what is wrong with %o', async (settings, complaint) => {
  const { exitCode, stderr } = await run(['server/entry/server.ts'], { ...PRODUCTION, ...settings });
  expect([exitCode, stderr]).toEqual([1, expect.stringContaining(complaint)]);
});

test.concurrent('dev:media says which programs are missing', async () => {
  const { exitCode, stderr } = await run(['server/dev/main.ts', '--janus'], { PATH: import.meta.dirname });
  expect([exitCode, stderr]).toEqual([1, expect.stringMatching(/not on PATH: janus, .*ffmpeg/)]);
});
