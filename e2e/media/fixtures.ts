import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { mediaServerOn, startLocalJanus } from '../../server/dev/localJanus';
import { aBatch } from '../../server/test/factories/batches';
import { aLiveClass } from '../../server/test/factories/classes';
import { test as journey } from '../support/fixtures';
import { instrument } from './instruments';

export const TEACHER_HZ = 440;
export const STUDENT_HZ = 1500;

export async function withJanus(use, secret) {
  const janus = await startLocalJanus(await mkdtemp(join(tmpdir(), 'janus-')), secret);
  try {
    await use(janus);
  } finally {
    await janus.stop();
    await rm(janus.folder, { recursive: true });
  }
}

export const test = journey.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  janus: ({}, use) => withJanus(use),

  setup: ({ janus }, use) => use({ media: mediaServerOn(janus) }),

  /** A live class of three students. `enter` brings a person in, whose microphone gives a steady tone. */
  async room({ institute, open }, use) {
    const batch = await aBatch(institute, { students: 3 });
    const liveClass = await aLiveClass(institute, batch);
    async function enter(person, { before, ...options } = {}) {
      const user = await open(person, {
        ...options,
        path: `/classes/${liveClass.id}/live`,
        async before(page) {
          await instrument(page, person.role === 'teacher' ? TEACHER_HZ : STUDENT_HZ);
          await before?.(page);
        },
      });
      await user.sees(/\d in class/);
      return user;
    }
    await use({ ...batch, batch, liveClass, enter });
  },
});
