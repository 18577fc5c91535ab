import { Refusal } from '@online-classes/contract';
import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import * as z from 'zod';
import type { Clock, IdentityVerifier } from '../src/core/services';

export const GOOGLE_KEYS_URL = 'https://www.googleapis.com/oauth2/v3/certs';

const ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];
const CLOCK_TOLERANCE_SECONDS = 60;

const Claims = z.object({
  sub: z.string().min(1),
  name: z.string().default(''),
  email: z.string().toLowerCase().optional(),
  email_verified: z.boolean().default(false),
  hd: z.string().optional(),
});

interface GoogleOptions {
  keysUrl: string;
  clock: Clock;
  webClientId: string;
  /** An iPhone's token may name this as its audience. */
  iosClientId?: string;
  /** The least time between two fetches of the keys, so that made-up key ids cannot make us flood Google. */
  refetchAfterMs?: number;
}

export function googleIdentity({
  keysUrl,
  clock,
  webClientId,
  iosClientId,
  refetchAfterMs,
}: GoogleOptions): IdentityVerifier {
  const keys = createRemoteJWKSet(new URL(keysUrl), { cooldownDuration: refetchAfterMs });

  const keyFor: JWTVerifyGetKey = (header, token) =>
    keys(header, token).catch((cause: unknown) => {
      const tokenAtFault =
        cause instanceof errors.JWKSNoMatchingKey || cause instanceof errors.JWKSMultipleMatchingKeys;
      throw new Refusal(tokenAtFault ? 'sign_in_rejected' : 'sign_in_unavailable', { cause });
    });

  async function claimsOf(idToken: string) {
    try {
      const { payload } = await jwtVerify(idToken, keyFor, {
        algorithms: ['RS256'],
        issuer: ISSUERS,
        audience: iosClientId ? [webClientId, iosClientId] : webClientId,
        requiredClaims: ['exp'],
        currentDate: new Date(clock.now()),
        clockTolerance: CLOCK_TOLERANCE_SECONDS,
      });
      return Claims.parse(payload);
    } catch (error) {
      // jose's errors carry the claims, which must stay out of the log.
      throw error instanceof Refusal ? error : new Refusal('sign_in_rejected');
    }
  }

  return {
    webClientId,
    async verify(idToken) {
      const { sub, name, email, email_verified: verified, hd } = await claimsOf(idToken);
      // For any other address, "verified" only means that it was theirs when they made the Google account.
      const hostedByGoogle = email !== undefined && (email.endsWith('@gmail.com') || hd !== undefined);
      return { sub, name, email: email ?? null, emailVouched: verified && hostedByGoogle };
    },
  };
}
