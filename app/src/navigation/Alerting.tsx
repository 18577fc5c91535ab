import { NavigationContainerRefContext } from '@react-navigation/native';
import { use } from 'react';
import type { ScreenName } from '../core/routes';
import { useLocalReminders } from '../features/classes/useLocalReminders';
import { useAlertTaps, useArrivingAlerts } from '../features/notifications/useAlerts';
import { useDeviceToken } from '../features/notifications/useDeviceToken';
import { SCREENS } from './screens';

/** Draws nothing. It sits inside the navigator, since a tap on an alert opens a screen. */
export function Alerting() {
  const navigation = use(NavigationContainerRefContext);
  useArrivingAlerts(() => {
    const route = navigation?.getCurrentRoute();
    return (
      route && {
        ...route,
        immersive: route.name in SCREENS && SCREENS[route.name as ScreenName].immersive === true,
      }
    );
  });
  useAlertTaps();
  useDeviceToken();
  useLocalReminders();
  return null;
}
