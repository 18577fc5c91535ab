import { resolve } from 'node:path';
import which from 'which';
import * as z from 'zod';
import { janusMediaServer, type JanusSettings } from '../adapters/janus/mediaServer';
import { localRecorder } from '../adapters/recorder/local';
import { remoteRecorder } from '../adapters/recorder/remote';
import { RECORDER_PROGRAMS } from '../adapters/recorder/run';
import { isSafeOrigin, missingOr, readSettings } from './settings';
import { stop } from './startup';

const listOf = (item: z.ZodType<string, string>) =>
  z
    .string()
    .default('')
    .transform((text) => text.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(item));

const Secret = z.string(missingOr('a secret of at least 16 characters')).min(16);

export const RecorderSettings = z.object({
  JANUS_SECRET: Secret,
  RECORDINGS_DIR: z.string(missingOr('the folder that Janus runs in')).transform((path) => resolve(path)),
});

const Addresses = z.object({
  JANUS_URL: z.url({ protocol: /^wss?$/, ...missingOr('like ws://127.0.0.1:8188') }).optional(),
  REMOTE_JANUS_URLS: listOf(
    z
      .url({ protocol: /^https?$/, abort: true, ...missingOr('like https://media1.example.in') })
      .refine(isSafeOrigin, 'must start with https:// (or be on localhost), and have no path'),
  ),
  TURN_URLS: listOf(z.string().regex(/^turns?:[^/]+$/, 'must be like turns:turn.example.in:443')),
});

export function requirePrograms(programs: string[]) {
  const missing = programs.filter((program) => !which.sync(program, { nothrow: true }));
  if (missing.length > 0)
    stop(
      `Live classes need programs that are not on PATH: ${missing.join(', ')}.`,
      'On Debian or Ubuntu, they come in the packages janus, janus-tools and ffmpeg.',
    );
}

/** Null when no Janus is set. */
export function mediaServerFromSettings() {
  const { JANUS_URL, REMOTE_JANUS_URLS, TURN_URLS } = readSettings(Addresses);
  if (!JANUS_URL && REMOTE_JANUS_URLS.length === 0) return null;
  const secret = readSettings(RecorderSettings.pick({ JANUS_SECRET: true })).JANUS_SECRET;

  const servers: JanusSettings['servers'] = {};
  if (JANUS_URL) {
    servers.local = {
      url: JANUS_URL,
      recorder: localRecorder(readSettings(RecorderSettings).RECORDINGS_DIR),
    };
    requirePrograms(RECORDER_PROGRAMS);
  }
  for (const { host, origin } of REMOTE_JANUS_URLS.map((url) => new URL(url)))
    servers[host] = {
      url: `${origin.replace(/^http/, 'ws')}/janus`,
      recorder: remoteRecorder(origin, secret),
    };

  const turn =
    TURN_URLS.length > 0
      ? { urls: TURN_URLS, secret: readSettings(z.object({ TURN_SECRET: Secret })).TURN_SECRET }
      : undefined;
  return janusMediaServer({ servers, secret, turn, clock: Date });
}
