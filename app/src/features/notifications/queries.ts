import { notifications } from '@online-classes/contract';
import { useQuery } from '@tanstack/react-query';
import { useCapabilities, useUser } from '../../core/context';
import { useRead } from '../../core/queries';

export const useUnread = () => useRead(notifications.unread, {}).data;

export const useUnreadCount = () => useUnread()?.count ?? 0;

/** It is never fresh, so it is read again whenever the app returns, as from the device's settings. */
export function useAlertPermission() {
  const { alerts } = useCapabilities();
  const { data, refetch } = useQuery({
    queryKey: ['device', 'alertPermission'],
    queryFn: () => alerts.permission(),
    staleTime: 0,
    gcTime: 0,
  });
  // A parent has no reminders that could be late.
  const permission = useUser().role === 'parent' && data === 'inexact' ? 'granted' : data;
  return {
    permission,
    allowed: permission === 'granted' || permission === 'inexact',
    ask: () => alerts.ask().then(() => refetch()),
  };
}
