import { accounts, type Client } from '@online-classes/contract';
import type { Browser, BrowserContextOptions } from '@playwright/test';
import { SESSION_COOKIE } from '../../server/src/core/http/authentication';

/** A browser profile as signing in leaves it, for the production build, which signs in only through Google. */
export async function signedInProfile(
  browser: Browser,
  url: string,
  { token, call }: { token: string; call: Client },
  options: BrowserContextOptions,
) {
  const user = await call(accounts.me);
  const session = { name: 'given', userId: user.id, user };
  const localStorage = [{ name: 'device/session', value: JSON.stringify(session) }];
  const storageState = { cookies: [], origins: [{ origin: url, localStorage }] };
  const context = await browser.newContext({ ...options, baseURL: url, storageState });
  await context.addCookies([{ name: SESSION_COOKIE, value: token, url }]);
  return context;
}
