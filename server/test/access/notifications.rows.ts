import { notifications } from '@online-classes/contract';
import { SIGNED_IN } from './callers';

export const rows = [
  [notifications.list, SIGNED_IN],
  [notifications.unread, SIGNED_IN],
  [notifications.markRead, SIGNED_IN, () => ({ body: {} })],
];
