import { noop } from 'es-toolkit';
import type { Capabilities } from '../../src/capabilities';

/** Only a phone's browser can turn the page. */
const turnSideways = () =>
  (screen.orientation as { lock?: (to: 'landscape') => Promise<void> }).lock?.('landscape');

export const enterFullScreen: Capabilities['enterFullScreen'] = (onLeft) => {
  // Safari on an iPhone has no full screen for a page.
  if (!document.fullscreenEnabled) return noop;
  const watch = () => document.fullscreenElement ?? onLeft();
  document.addEventListener('fullscreenchange', watch);
  document.documentElement.requestFullscreen().then(turnSideways).catch(noop);
  return () => {
    document.removeEventListener('fullscreenchange', watch);
    document.exitFullscreen().catch(noop);
  };
};
