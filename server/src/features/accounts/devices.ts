import type { DeviceKind } from '@online-classes/contract';
import Bowser from 'bowser';

/** Only enough for someone to tell their own devices apart. The header itself and the address are not kept. */
export function deviceOf(userAgent: string): DeviceKind {
  // The phone app's requests name only the platform's network library.
  if (userAgent.startsWith('okhttp/')) return { system: 'Android', browser: null };
  if (userAgent.includes('CFNetwork/')) return { system: 'iOS', browser: null };
  if (!userAgent.startsWith('Mozilla/')) return { system: null, browser: null };

  const { os, browser } = Bowser.parse(userAgent.slice(0, 300));
  // For a browser that it does not know, Bowser gives back a piece of the header.
  const known = Object.values(Bowser.BROWSER_MAP).find((name) => name === browser.name);
  return { system: os.name ?? null, browser: known ?? null };
}
