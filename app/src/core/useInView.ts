import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

export const appIsInFront = () => AppState.currentState !== 'background';

function followAppState(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Whether someone can be looking at this screen: it is the open one, and the app is in front. */
export function useInView() {
  const inFront = useSyncExternalStore(followAppState, appIsInFront);
  return useIsFocused() && inFront;
}
