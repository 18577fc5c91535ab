import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { cp, mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { retry } from 'es-toolkit';
import { execa } from 'execa';
import getPort from 'get-port';
import { janusMediaServer } from '../adapters/janus/mediaServer';
import { localRecorder } from '../adapters/recorder/local';
import { RECORDER_PROGRAMS } from '../adapters/recorder/run';
import { requirePrograms } from '../entry/media';

const PROJECT_CONFIG = fileURLToPath(new URL('../janus', import.meta.url));

async function knock(port: number) {
  const socket = connect(port, '127.0.0.1');
  await once(socket, 'connect');
  socket.destroy();
}

/** The Janus on PATH, with the project's config and a port that is free. It records into `folder`. */
export async function startLocalJanus(folder: string, secret: string = randomUUID()) {
  requirePrograms(['janus', ...RECORDER_PROGRAMS]);
  const port = await getPort({ host: '127.0.0.1' });
  // The port is the one setting that Janus takes only from a file.
  const config = await mkdtemp(join(tmpdir(), 'janus-config-'));
  await cp(PROJECT_CONFIG, config, { recursive: true });
  const transport = join(config, 'janus.transport.websockets.jcfg');
  await writeFile(
    transport,
    (await readFile(transport, 'utf8')).replace(/ws_port = \d+/, `ws_port = ${port}`),
  );
  await mkdir(folder, { recursive: true });

  async function run() {
    const options = ['--configs-folder', config, '--apisecret', secret, '--interface', '127.0.0.1'];
    const janus = execa('janus', options, { cwd: folder, reject: false, all: true });
    await retry(() => knock(port), { retries: 200, delay: 100 }).catch(async () => {
      janus.kill('SIGKILL');
      const { all, message } = await janus;
      throw new Error(`Janus did not start:\n${message ?? all}`);
    });
    return { janus };
  }
  let { janus } = await run();

  async function kill(signal: NodeJS.Signals) {
    janus.kill(signal);
    await janus;
  }

  return {
    url: `ws://127.0.0.1:${port}`,
    secret,
    folder,
    pid: () => janus.pid,
    crash: () => kill('SIGKILL'),
    async startAgain() {
      ({ janus } = await run());
    },
    async stop() {
      await kill('SIGTERM');
      await rm(config, { recursive: true });
    },
  };
}

export const mediaServerOn = ({ url, secret, folder }: Awaited<ReturnType<typeof startLocalJanus>>) =>
  janusMediaServer({ servers: { local: { url, recorder: localRecorder(folder) } }, secret, clock: Date });
