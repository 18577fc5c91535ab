import { Email, Refusal } from '@online-classes/contract';
import { startCase } from 'es-toolkit';
import type { Identity, IdentityVerifier } from '../src/core/services';

const PREFIX = 'stand-in:';

export const standInToken = (email: string) => PREFIX + email;

export const standInAccount = (email: string, name = startCase(email.replace(/\d*@.*/, ''))): Identity => ({
  sub: standInToken(email),
  name,
  email,
  emailVouched: true,
});

/** Takes anyone's word for their address. */
export const standInIdentity: IdentityVerifier = {
  webClientId: 'stand-in',
  verify(idToken) {
    const email = idToken.startsWith(PREFIX) && Email.safeParse(idToken.slice(PREFIX.length)).data;
    return email ? Promise.resolve(standInAccount(email)) : Promise.reject(new Refusal('sign_in_rejected'));
  },
};
