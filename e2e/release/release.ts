import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { toInstant } from '@online-classes/contract';
import { expect, test as base } from '@playwright/test';
import { execa } from 'execa';
import getPort from 'get-port';
import { createDatabase, dropDatabase } from '../../server/dev/databases';
import { openDatabase } from '../../server/src/core/db/database';
import { clientOf, peopleOf } from '../../server/test/people';
import { unusedDatabaseUrl } from '../../server/test/templateDatabase';

/** Runs the block of the deploying page that is marked with this name, exactly as it is printed. */
export async function runDocumented(name, env) {
  const [, commands] = new RegExp(`\`\`\`sh ${name}\n([^]*?)\`\`\``).exec(
    await readFile('docs/deploying.md', 'utf8'),
  );
  await execa('bash', ['-euc', commands], { env });
}

export const test = base.extend({
  /** Makes folders, databases and servers outside the checkout, and removes them afterwards. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  async machine({}, use) {
    const cleanUps = [];
    const [PORT, METRICS_PORT] = [await getPort(), await getPort()];
    const url = `http://127.0.0.1:${PORT}`;

    async function emptyFolder() {
      const folder = await mkdtemp(join(tmpdir(), 'online-classes-release-'));
      cleanUps.push(() => rm(folder, { recursive: true }));
      return folder;
    }

    async function freshSettings() {
      const DATABASE_URL = unusedDatabaseUrl();
      await createDatabase(DATABASE_URL);
      cleanUps.push(() => dropDatabase(DATABASE_URL));
      const GOOGLE_WEB_CLIENT_ID = 'release.apps.googleusercontent.com';
      return {
        DATABASE_URL,
        FILES_DIR: await emptyFolder(),
        PUBLIC_URL: url,
        PORT,
        METRICS_PORT,
        GOOGLE_WEB_CLIENT_ID,
      };
    }

    /** Gives what the factories need of an institute. */
    async function start(release, env) {
      const server = execa('node', ['server/dist/server.js'], {
        cwd: release,
        env,
        stderr: 'inherit',
        reject: false,
      });
      const stop = () => (server.kill(), server);
      const { db } = openDatabase(env.DATABASE_URL);
      cleanUps.push(stop, () => db.destroy());
      await expect
        .poll(() => fetch(`${url}/api/ready`).then(({ ok }) => ok, String), { timeout: 60_000 })
        .toBe(true);

      const clock = { in: (ms) => toInstant(Date.now() + ms) };
      return { url, db, clock, stop, call: clientOf(url), ...peopleOf({ url, db, clock }) };
    }

    await use({ emptyFolder, freshSettings, start });
    for (const cleanUp of cleanUps.reverse()) await cleanUp();
  },
});
