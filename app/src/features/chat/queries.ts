import { chat, CHAT_ROLES } from '@online-classes/contract';
import { useUser } from '../../core/context';
import { useRead } from '../../core/queries';

export function useUnreadMessages() {
  const { role } = useUser();
  const enabled = role !== null && CHAT_ROLES.includes(role);
  return useRead(chat.unread, {}, { enabled }).data?.count ?? 0;
}
