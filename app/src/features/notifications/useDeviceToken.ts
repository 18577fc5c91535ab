import { accounts, notifications } from '@online-classes/contract';
import { noop } from 'es-toolkit';
import { useEffect, useEffectEvent } from 'react';
import { useAccount, useCapabilities, useDevice, useOnline } from '../../core/context';
import { useLanguage } from '../../core/i18n/catalogue';
import { useRead } from '../../core/queries';
import { lastingId } from '../../core/store';
import { useAlertPermission } from './queries';

const INSTALLATION_KEY = 'installation';
const REGISTERED_KEY = 'hasDeviceToken';

/** Registers the token at each start, since a browser may replace it at any time, and revokes it with the permission. */
export function useDeviceToken() {
  const device = useDevice();
  const { call, refresh, session, store } = useAccount();
  const { subscribe } = useCapabilities().alerts;
  const { permission, allowed } = useAlertPermission();
  const settings = useRead(notifications.settings, {}, { enabled: allowed && subscribe !== null });
  const pushKey = subscribe && settings.data?.pushKey;
  const language = useLanguage();
  const online = useOnline();

  async function register() {
    const reader = { userId: session.userId, language };
    const body = subscribe
      ? pushKey && (await subscribe(pushKey, reader))
      : { installation: lastingId(device.store, INSTALLATION_KEY) };
    if (body) await call(notifications.registerDevice, { body });
  }

  const followPermission = useEffectEvent(async () => {
    if (!allowed && !store.get(REGISTERED_KEY)) return;
    // It is noted first, in case only the reply is lost.
    store.set(REGISTERED_KEY, true);
    await (allowed ? register() : call(notifications.revokeDevice).then(() => store.remove(REGISTERED_KEY)));
    await refresh(accounts.sessions);
  });

  useEffect(() => {
    // Without a token, alerts still arrive while the app is open.
    if (permission && online) followPermission().catch(noop);
  }, [permission, online, pushKey, language]);
}
