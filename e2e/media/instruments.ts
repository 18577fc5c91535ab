import { SLOTS } from '@online-classes/contract';
import { expect } from '@playwright/test';

/** Lets a test see the page's WebRTC connections, and makes its microphone a tone by which it can be told apart. */
export const instrument = (page, hertz) =>
  page.context().addInitScript((frequency) => {
    window.connections = [];
    window.RTCPeerConnection = class extends RTCPeerConnection {
      constructor(settings) {
        super(settings);
        window.connections.push(this);
      }
      async setRemoteDescription({ type, sdp }) {
        const diverted = type === 'offer' && (await window.divertOffer?.(sdp));
        return super.setRemoteDescription({ type, sdp: diverted || sdp });
      }
    };

    const capture = navigator.mediaDevices?.getUserMedia.bind(navigator.mediaDevices);
    if (!capture) return;
    navigator.mediaDevices.getUserMedia = async (wanted) => {
      const stream = await capture(wanted);
      if (!wanted.audio) return stream;
      stream.getTracks()[0].stop();
      window.sound ??= new AudioContext();
      const tone = new OscillatorNode(window.sound, { frequency });
      tone.start();
      return tone
        .connect(new GainNode(window.sound, { gain: 0.3 }))
        .connect(window.sound.createMediaStreamDestination()).stream;
    };
  }, hertz);

/** The browser's own count of what has arrived in a slot, whether or not the app plays it. */
export const arrivedAt = ({ page }, slot) =>
  page.evaluate(
    async (mid) => {
      const receiving = window.connections.findLast((each) => each.remoteDescription?.type === 'offer');
      const stats = [...((await receiving?.getStats())?.values() ?? [])];
      return {
        packetsReceived: 0,
        ...stats.find((stat) => stat.type === 'inbound-rtp' && stat.mid === mid),
      };
    },
    String(SLOTS.indexOf(slot)),
  );

export const packetsAt = (user, slot) => async () => (await arrivedAt(user, slot)).packetsReceived;

/** Whether the app is playing sound with that tone in it. */
const hears = ({ page }, hertz) =>
  page.locator('audio').evaluateAll(async (players, frequency) => {
    const context = new AudioContext();
    const meter = new AnalyserNode(context, { smoothingTimeConstant: 0 });
    for (const { srcObject, paused } of players)
      if (!paused) context.createMediaStreamSource(srcObject).connect(meter);
    await new Promise((resolve) => setTimeout(resolve, 300));
    const decibels = new Float32Array(meter.frequencyBinCount);
    meter.getFloatFrequencyData(decibels);
    await context.close();
    return decibels[Math.round((frequency / context.sampleRate) * meter.fftSize)] > -45;
  }, hertz);

export const expectToHear = (user, hertz) =>
  expect.poll(() => hears(user, hertz), { intervals: [100] }).toBe(true);

/** How much a running total grows in the time that the teacher's voice takes to play for `seconds`. */
export async function growthOver(seconds, listener, total) {
  const heard = async () => (await arrivedAt(listener, 'microphone')).totalSamplesDuration;
  const [before, until] = [await total(), (await heard()) + seconds];
  await expect.poll(heard, { intervals: [250] }).toBeGreaterThan(until);
  return (await total()) - before;
}

export const listenFor = (seconds, listener) => growthOver(seconds, listener, () => 0);

/** The peak signal-to-noise ratio, in decibels, of the screen as a viewer sees it against the teacher's own. */
export async function sharpnessFor(viewer, teacher) {
  const [seen, shown] = await Promise.all(
    [viewer, teacher].map(async ({ page }) => {
      const text = await page.getByLabel('Teacher’s screen').evaluate((video) => {
        const paint = new OffscreenCanvas(1280, 720).getContext('2d');
        paint.drawImage(video, 0, 0, 1280, 720);
        return new Uint8Array(
          paint.getImageData(0, 0, 1280, 720).data.filter((_, at) => at % 4 === 1),
        ).toBase64();
      });
      return Buffer.from(text, 'base64');
    }),
  );
  const error = seen.reduce((sum, value, at) => sum + (value - shown[at]) ** 2, 0) / seen.length;
  return 10 * Math.log10(255 ** 2 / error);
}

/** At this many decibels, 24-pixel text has sharp edges. Another slide than the teacher's scores under 20. */
export const READABLE = 30;
