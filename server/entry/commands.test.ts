import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { sharedInstitute } from '../test/harness';
import { signIn } from '../test/people';
import { run } from '../test/programs';

const institute = sharedInstitute();

test('grant-admin makes the first admin, who then skips Role Setup', async () => {
  const { stdout } = await run(['server/entry/cli.ts', 'grant-admin', 'Owner@Gmail.com'], {
    DATABASE_URL: institute.databaseUrl,
  });
  expect(stdout).toContain('owner@gmail.com becomes an admin');
  expect((await signIn(institute, 'owner@gmail.com')).role).toBe('admin');
});

test('check-roster looks for its file in the folder where npm was called', async () => {
  const folder = await mkdtemp(join(tmpdir(), 'roster-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  await writeFile(join(folder, 'roster.csv'), 'Name\nAsha Rao\n');
  const { stdout } = await run(['server/entry/cli.ts', 'check-roster', 'roster.csv'], { INIT_CWD: folder });
  expect(JSON.parse(stdout).students).toMatchObject([{ name: 'Asha Rao' }]);
});

test('the production server names each setting that is missing or wrong', async () => {
  const { exitCode, stderr } = await run(['server/entry/server.ts'], {
    PORT: 'eighty',
    PUBLIC_URL: 'http://classes.example.in',
    GOOGLE_WEB_CLIENT_ID: 'secret',
  });
  expect(exitCode).toBe(1);
  for (const line of [
    'PORT must be',
    'DATABASE_URL is not set',
    'PUBLIC_URL must start with https',
    'GOOGLE_WEB_CLIENT_ID must be',
  ]) {
    expect(stderr).toContain(line);
  }
});

test('the dev server says what it tried and what to set, and never shows the password', async () => {
  const url = Object.assign(new URL(institute.databaseUrl), {
    username: 'no_such_role',
    password: 'hunter2',
  });
  const { exitCode, stderr } = await run(['server/dev/main.ts'], { DATABASE_URL: url.href });
  expect(exitCode).toBe(1);
  expect(stderr).toMatch(/as "no_such_role"[^]*set DATABASE_URL/);
  expect(stderr).not.toContain('hunter2');
});
