import { noop } from 'es-toolkit';
import { LEVEL_EVERY_MS, type WebRtc } from '../liveClass/webrtc';

const SCREEN = { width: { max: 1280 }, height: { max: 720 }, frameRate: { max: 5 } };

async function captureScreen() {
  const stream = await navigator.mediaDevices.getDisplayMedia({ video: SCREEN });
  for (const track of stream.getTracks()) {
    // When bits run short, text stays sharp and motion gives way.
    track.contentHint = 'text';
    // A still slide must go on sending frames, or a late joiner gets none. A minimum cannot be asked for at first.
    await track.applyConstraints({ ...SCREEN, frameRate: { ...SCREEN.frameRate, min: 1 } }).catch(noop);
  }
  return stream;
}

const watchLevel: WebRtc['watchLevel'] = (microphone, listener) => {
  const context = new AudioContext();
  const meter = new AnalyserNode(context, { fftSize: 8192 });
  const samples = new Float32Array(meter.fftSize);
  context.createMediaStreamSource(microphone).connect(meter);
  const timer = setInterval(() => {
    meter.getFloatTimeDomainData(samples);
    listener(Math.max(...samples, 0));
  }, LEVEL_EVERY_MS);
  return () => {
    clearInterval(timer);
    void context.close();
  };
};

/** A browser lets the lock go whenever the tab is hidden, and may refuse it, as on a low battery. */
function holdDevice() {
  if (!('wakeLock' in navigator)) return noop;
  const request = () => navigator.wakeLock.request().catch(() => undefined);
  let lock = request();
  function renew() {
    if (!document.hidden) lock = request();
  }
  document.addEventListener('visibilitychange', renew);
  return () => {
    document.removeEventListener('visibilitychange', renew);
    void lock.then((held) => held?.release());
  };
}

export const browserWebRtc = (): WebRtc => ({
  RTCPeerConnection,
  MediaStream,
  mediaDevices: navigator.mediaDevices,
  // Browsers on phones cannot capture the screen.
  captureScreen: isSecureContext && 'getDisplayMedia' in navigator.mediaDevices ? captureScreen : null,
  release: (stream) => stream.getTracks().forEach((track) => track.stop()),
  watchLevel,
  holdDevice,
});
