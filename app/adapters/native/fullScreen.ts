import { StatusBar } from 'react-native';

export function enterFullScreen() {
  // Each change sets the style again, and Android's default is white icons, whatever lies behind them.
  StatusBar.setBarStyle('auto');
  const hidden = StatusBar.pushStackEntry({ hidden: true });
  return () => StatusBar.popStackEntry(hidden);
}
