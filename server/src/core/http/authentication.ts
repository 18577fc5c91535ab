import { ACCOUNT_HEADER, DAY, type Endpoint, Refusal, SECOND } from '@online-classes/contract';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Context } from '../context';
import { findSessionUser, revokeToken } from '../sessions';

export const SESSION_COOKIE = 'session';

/** The longest that browsers allow. The session's own row decides when it ends. */
const COOKIE_MAX_AGE_SECONDS = (400 * DAY) / SECOND;

export type Authentication = ReturnType<typeof createAuthentication>;

/** With no `publicOrigin`, a page counts as ours when it came from the host that the request names. */
export function createAuthentication(publicOrigin: string | undefined) {
  /** A browser attaches cookies by itself, so a write or a socket must show that our own page asked. */
  function requireOwnPage(request: FastifyRequest) {
    if (request.headers.origin !== (publicOrigin ?? `http://${request.host}`))
      throw new Refusal('wrong_origin');
  }

  return {
    async identify(ctx: Context, request: FastifyRequest, { roles, method }: Endpoint) {
      const bearer = /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1];
      const token = bearer ?? request.cookies[SESSION_COOKIE];
      const user = token ? await findSessionUser(ctx, token) : undefined;
      // Tabs share one cookie, so a tab left open could otherwise act as whoever signed in next.
      const intended = request.headers[ACCOUNT_HEADER];
      if (!user || (intended && intended !== user.id)) throw new Refusal('not_signed_in');

      if (!bearer && (method !== 'GET' || request.ws)) requireOwnPage(request);
      if (typeof roles !== 'string' && !(user.role && roles.includes(user.role)))
        throw new Refusal('no_access');
      return user;
    },

    async keepInCookie(ctx: Context, reply: FastifyReply, token: string) {
      requireOwnPage(reply.request);
      // Someone who signed out with no network left their session in this cookie.
      const previous = reply.request.cookies[SESSION_COOKIE];
      if (previous) await revokeToken(ctx, previous);
      reply.setCookie(SESSION_COOKIE, token, {
        path: '/api',
        httpOnly: true,
        sameSite: 'strict',
        secure: publicOrigin?.startsWith('https:') ?? false,
        maxAge: COOKIE_MAX_AGE_SECONDS,
      });
    },
  };
}
