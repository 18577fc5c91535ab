import {
  accounts,
  type Client,
  createClient,
  type FilePurpose,
  files,
  IST_OFFSET_MINUTES,
  toInstant,
  type User,
} from '@online-classes/contract';
import type { InjectOptions } from 'fastify';
import { DateTime, FixedOffsetZone } from 'luxon';
import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';
import type { Services } from '../../src/core/services';
import { createServer } from '../../src/server';
import { standInToken } from '../standInIdentity';

export interface Actor extends User {
  call: Client;
}

export type Stage = Awaited<ReturnType<typeof createStage>>;

/** A server with a clock that can be set, so that the demo's past is made by the same API calls as a real one. */
export async function createStage(services: Services) {
  const realNow = services.clock.now();
  const today = DateTime.fromMillis(realNow, { zone: FixedOffsetZone.instance(IST_OFFSET_MINUTES) }).startOf(
    'day',
  );
  let now = realNow;
  const { http } = await createServer({ ...services, clock: { now: () => now } });
  const dice = xoroshiro128plus(2027);

  const clientWith = (session: Record<string, string>) =>
    createClient(async (url, request) => {
      const reply = await http.inject({
        ...request,
        url,
        headers: { ...request.headers, ...session },
      } as InjectOptions);
      return new Response(reply.body, {
        status: reply.statusCode,
        headers: reply.headers as Record<string, string>,
      });
    });

  return {
    db: services.database.db,
    realNow: toInstant(realNow),
    /** An hour of the day in IST, some days from today. */
    at: (days: number, hours: number) => toInstant(today.plus({ days, hours }).toMillis()),
    travelTo(instant: string) {
      now = Date.parse(instant);
    },
    /** A whole number from `min` to `max`, the same on every run. */
    roll: (min: number, max: number) => unsafeUniformIntDistribution(min, max, dice),
    async signIn(email: string): Promise<Actor> {
      const { user, token } = await clientWith({})(accounts.signIn, {
        body: { idToken: standInToken(email), keepIn: 'token' },
      });
      return { ...user, call: clientWith({ authorization: `Bearer ${token ?? ''}` }) };
    },
    /** Gives the file's id. */
    async upload({ call }: Actor, purpose: FilePurpose, name: string, bytes: Buffer) {
      const params = { id: crypto.randomUUID() };
      const { target } = await call(files.startUpload, {
        params,
        body: { purpose, name, size: bytes.length },
      });
      await http.inject({ ...target, method: 'PUT', body: bytes });
      return (await call(files.finishUpload, { params })).id;
    },
    close: () => http.close(),
  };
}
