import which from 'which';
import { SLIDES_TITLE } from './slides';

function findChromium() {
  const names = [process.env.CHROMIUM_PATH, 'chromium', 'chromium-browser', 'google-chrome'];
  const path = names.map((name) => name && which.sync(name, { nothrow: true })).find(Boolean);
  if (!path) throw new Error('Chromium was not found. Put it on PATH, or set CHROMIUM_PATH.');
  return path;
}

export const chromiumOptions = () => ({
  executablePath: findChromium(),
  args: [
    '--disable-quic',
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
    '--deny-permission-prompts',
    '--use-fake-device-for-media-stream',
    `--auto-select-tab-capture-source-by-title=${SLIDES_TITLE}`,
    '--allow-loopback-in-peer-connection',
    '--disable-features=WebRtcHideLocalIpsWithMdns,MediaRouter,DialMediaRouteProvider,OptimizationHints,Translate',
  ],
});
