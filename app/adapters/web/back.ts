import { pull } from 'es-toolkit';
import type { Capabilities } from '../../src/capabilities';

/**
 * A browser lets a page hold Back once for each tap or key press, and never when Back leaves the site.
 * One without the Navigation API always goes back.
 */
export function createBackInterceptor(): Capabilities['interceptBack'] {
  if (!('navigation' in window)) return null;
  const listeners: (() => void)[] = [];

  navigation.addEventListener('navigate', (event) => {
    const newest = listeners.at(-1);
    if (!newest || event.navigationType !== 'traverse' || !event.userInitiated || !event.cancelable) return;
    event.preventDefault();
    newest();
  });

  return (onBack) => {
    listeners.push(onBack);
    return () => void pull(listeners, [onBack]);
  };
}
