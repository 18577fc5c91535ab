import { notifications } from '@online-classes/contract';
import { useRead } from '../../core/queries';

export const useUnreadCount = () => useRead(notifications.unread, {}).data?.count ?? 0;
