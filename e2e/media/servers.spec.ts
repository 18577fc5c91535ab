import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { classes } from '@online-classes/contract';
import { execa } from 'execa';
import { janusMediaServer } from '../../server/adapters/janus/mediaServer';
import { localRecorder } from '../../server/adapters/recorder/local';
import { remoteRecorder } from '../../server/adapters/recorder/remote';
import { aBatch, byId } from '../../server/test/factories/batches';
import { aLiveClass } from '../../server/test/factories/classes';
import { expect } from '../support/fixtures';
import { TEACHER_HZ, test as onJanus, withJanus } from './fixtures';
import { expectToHear, listenFor } from './instruments';

/** Nothing listens there, so the class also shows that a relay which is down holds nobody up. */
const turn = { urls: ['turn:127.0.0.1:3478'], secret: 'secret' };

const test = onJanus.extend({
  /** A second Janus with the recorder's entry point beside it, which is given no database and no file store. */
  remote: ({ janus: { secret } }, use) =>
    withJanus(async (janus) => {
      const env = { PATH: process.env.PATH, PORT: '0', JANUS_SECRET: secret, RECORDINGS_DIR: janus.folder };
      const recorder = execa(process.execPath, ['--import', 'tsx', 'server/entry/recorder.ts'], {
        env,
        extendEnv: false,
        reject: false,
      });
      const { value: greeting } = await recorder[Symbol.asyncIterator]().next();
      await use({ ...janus, recorderUrl: /http\S+/.exec(greeting)[0] });
      recorder.kill();
    }, secret),

  setup({ janus, remote }, use) {
    const servers = {
      remote: { url: remote.url, recorder: remoteRecorder(remote.recorderUrl, remote.secret) },
      local: { url: janus.url, recorder: localRecorder(janus.folder) },
    };
    return use({ media: janusMediaServer({ servers, secret: janus.secret, turn, clock: Date }) });
  },
});

test('classes go to the Janus with the fewest students, and past one that is down', async ({
  institute,
  janus,
  remote,
}) => {
  async function serverFor(students) {
    const batch = await aBatch(institute, { students });
    const { roomId } = await batch.teacher.call(classes.join, byId(await aLiveClass(institute, batch)));
    return roomId.split('/')[0];
  }
  const chosen = [await serverFor(4), await serverFor(1), await serverFor(4), await serverFor(4)];
  expect(chosen).toEqual(['remote', 'local', 'local', 'remote']);

  await janus.crash();
  expect(await serverFor(1)).toBe('remote');
  await remote.crash();
  await expect(serverFor(1)).rejects.toThrow('media_unavailable');
});

test('a class on a remote Janus is recorded beside it, and fetched into the file store', async ({
  room,
  institute,
  remote,
}) => {
  const [, student] = await Promise.all([room.enter(room.teacher), room.enter(room.student)]);
  await expectToHear(student, TEACHER_HZ);
  expect(
    await student.page.evaluate(() => window.connections[0].getConfiguration().iceServers),
  ).toMatchObject([{ urls: turn.urls, username: expect.stringMatching(/^\d+:/) }]);
  await listenFor(3, student);
  await room.teacher.call(classes.end, byId(room.liveClass));

  const stranger = remoteRecorder(remote.recorderUrl, randomUUID());
  await expect(stranger.discard(room.liveClass.id)).rejects.toThrow('401');
  await expect(remoteRecorder(remote.recorderUrl, remote.secret).discard('not-a-class')).rejects.toThrow(
    '404',
  );
  expect(await readdir(remote.folder)).toEqual([room.liveClass.id]);

  await institute.background.catchUp();
  expect((await room.student.call(classes.recording, byId(room.liveClass))).seconds).toBeGreaterThanOrEqual(
    3,
  );
  expect(await readdir(remote.folder)).toEqual([]);
});
