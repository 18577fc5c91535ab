import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Recorder } from '../../src/core/services';
import { SECONDS_HEADER } from './service';

/** For a Janus on another machine, where the recorder's own entry point answers at `url`. */
export function remoteRecorder(url: string, secret: string): Recorder {
  async function ask(method: 'GET' | 'DELETE', classId: string, signal?: AbortSignal) {
    const headers = { authorization: `Bearer ${secret}` };
    const response = await fetch(`${url.replace(/\/$/, '')}/recordings/${classId}`, {
      method,
      headers,
      signal,
    });
    if (!response.ok)
      throw new Error(`The recorder at ${url} answered ${response.status}: ${await response.text()}`);
    return response;
  }

  return {
    name: new URL(url).host,
    async deliver(classId, keep, signal) {
      let response = await ask('GET', classId, signal);
      while (response.status === 202) response = await ask('GET', classId, signal);
      if (!response.body) return false;

      const folder = await mkdtemp(join(tmpdir(), 'recording-'));
      try {
        const path = join(folder, 'recording.mp4');
        await writeFile(path, response.body);
        await keep({ path, seconds: Number(response.headers.get(SECONDS_HEADER)) });
        return true;
      } finally {
        await rm(folder, { recursive: true });
      }
    },
    async discard(classId) {
      await ask('DELETE', classId);
    },
  };
}
