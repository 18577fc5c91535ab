import { StatusBar } from 'react-native';

export function enterFullScreen() {
  const hidden = StatusBar.pushStackEntry({ hidden: true });
  return () => StatusBar.popStackEntry(hidden);
}
