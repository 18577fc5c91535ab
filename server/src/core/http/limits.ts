import { isStaff, MINUTE, Refusal, SECOND } from '@online-classes/contract';
import type { FastifyRequest } from 'fastify';
import type { SessionUser } from '../context';

/** Each server counts for itself, in memory. Rates are per minute. */
export const DEFAULT_LIMITS = {
  bodyBytes: 4 * 1024 * 1024,
  /** For a request with no session, of which the largest is a gateway's webhook. */
  publicBodyBytes: 64 * 1024,
  requestsPerSession: 3000,
  requestsPerStaffSession: 30_000,
  /** Only requests that need no session count, so a whole hall behind one address can sign in and then sit a test. */
  publicRequestsPerAddress: 30_000,
  socketsPerSession: 50,
  messagesPerSocket: 1200,
};
export type Limits = typeof DEFAULT_LIMITS;

export const RETRY_AFTER_SECONDS = MINUTE / SECOND;

/**
 * Gives how often a key has come up this minute. All counts are dropped together, so it needs no timer and holds
 * only the keys that are active. It measures load, and so runs on real time and not on the handed-in clock.
 */
export function minuteCounter() {
  const counts = new Map<unknown, number>();
  let endsAt = 0;
  return (key: unknown) => {
    const now = performance.now();
    if (now >= endsAt) {
      counts.clear();
      endsAt = now + MINUTE;
    }
    const count = (counts.get(key) ?? 0) + 1;
    counts.set(key, count);
    return count;
  };
}

export type Rates = ReturnType<typeof createRates>;

export function createRates(limits: Limits) {
  const count = minuteCounter();
  const socketsBySession = new Map<string, number>();
  const socketsOf = (sessionId: string) => socketsBySession.get(sessionId) ?? 0;
  const tooMany = () => new Refusal('too_many_requests');

  return {
    countRequest(user: SessionUser, opensSocket: boolean) {
      const allowed = isStaff(user) ? limits.requestsPerStaffSession : limits.requestsPerSession;
      if (count(user.sessionId) > allowed) throw tooMany();
      if (opensSocket && socketsOf(user.sessionId) >= limits.socketsPerSession) throw tooMany();
    },

    /** Gives the function to call when the socket closes. */
    holdSocket({ sessionId }: SessionUser) {
      socketsBySession.set(sessionId, socketsOf(sessionId) + 1);
      return () => {
        if (socketsOf(sessionId) > 1) socketsBySession.set(sessionId, socketsOf(sessionId) - 1);
        else socketsBySession.delete(sessionId);
      };
    },

    /** The options of a route that needs no session. */
    forVisitors: {
      bodyLimit: limits.publicBodyBytes,
      onRequest: ({ ip }: FastifyRequest, _: unknown, done: (refusal?: Refusal) => void) =>
        done(count(ip) > limits.publicRequestsPerAddress ? tooMany() : undefined),
    },
  };
}
