import which from 'which';
import { SLIDES_TITLE } from './slides';

function findChromium() {
  const names = [process.env.CHROMIUM_PATH, 'chromium', 'chromium-browser', 'google-chrome'];
  const path = names.map((name) => name && which.sync(name, { nothrow: true })).find(Boolean);
  if (!path) throw new Error('Chromium was not found. Put it on PATH, or set CHROMIUM_PATH.');
  return path;
}

const UNWANTED_FEATURES = [
  ...[
    'WebRtcHideLocalIpsWithMdns',
    'MediaRouter',
    'DialMediaRouteProvider',
    'OptimizationHints',
    'Translate',
  ],
  // Even with no window, these load pages of Chromium's own for each device, at more cost than the app.
  ...['WebUIOmniboxPopup', 'WebUIOmniboxAimPopup', 'WebUIOmniboxFullPopup', 'PreloadTopChromeWebUI'],
];

export const chromiumOptions = () => ({
  executablePath: findChromium(),
  args: [
    '--disable-quic',
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
    '--deny-permission-prompts',
    '--use-fake-device-for-media-stream',
    `--auto-select-tab-capture-source-by-title=${SLIDES_TITLE}`,
    '--allow-loopback-in-peer-connection',
    `--disable-features=${UNWANTED_FEATURES.join()}`,
  ],
});
