import { notifications } from '@online-classes/contract';
import { SIGNED_IN } from './callers';

// The matrix runs no sweeps, so nothing is sent to it.
const token = { endpoint: 'https://push.invalid/1', keys: { p256dh: 'A'.repeat(87), auth: 'A'.repeat(22) } };

export const rows = [
  [notifications.list, SIGNED_IN],
  [notifications.unread, SIGNED_IN],
  [notifications.markRead, SIGNED_IN, () => ({ body: {} })],
  [notifications.collectAlerts, SIGNED_IN, () => ({ body: { after: 0 } })],
  [notifications.settings, SIGNED_IN],
  [notifications.setToggle, SIGNED_IN, () => ({ params: { toggle: 'chat' }, body: { on: true } })],
  [notifications.registerDevice, SIGNED_IN, () => ({ body: token })],
  [notifications.revokeDevice, SIGNED_IN],
];
