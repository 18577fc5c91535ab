import { noop } from 'es-toolkit';
import { Dimensions, Platform } from 'react-native';
import { mediaDevices, MediaStream as PhoneStream, RTCPeerConnection } from 'react-native-webrtc';
import { LEVEL_EVERY_MS, type WebRtc } from '../liveClass/webrtc';
import { createHoldDevice } from './holdDevice';

const SCREEN_LONGER_SIDE = 1280;

// The library follows the web's API, under types of its own.
const standard = { RTCPeerConnection, MediaStream: PhoneStream, mediaDevices } as unknown as Pick<
  WebRtc,
  'RTCPeerConnection' | 'MediaStream' | 'mediaDevices'
>;

async function captureScreen() {
  const { width, height, scale } = Dimensions.get('screen');
  const resolutionScale = Math.min(1, SCREEN_LONGER_SIDE / (Math.max(width, height) * scale));
  return (await mediaDevices.getDisplayMedia({ android: { resolutionScale } })) as unknown as MediaStream;
}

/** A phone measures its microphone only during a call, so this makes a silent call to itself. */
const watchLevel: WebRtc['watchLevel'] = (microphone, listener) => {
  const [caller, callee] = [new standard.RTCPeerConnection(), new standard.RTCPeerConnection()];
  callee.addEventListener('track', ({ track }) => (track.enabled = false));

  async function call() {
    for (const track of microphone.getTracks()) caller.addTrack(track, microphone);
    await caller.setLocalDescription();
    if (caller.localDescription) await callee.setRemoteDescription(caller.localDescription);
    const answer = await callee.createAnswer();
    await caller.setRemoteDescription(answer);
    callee.addEventListener('icecandidate', ({ candidate }) => {
      if (candidate) caller.addIceCandidate(candidate).catch(noop);
    });
    await callee.setLocalDescription(answer);
  }
  async function measure() {
    (await caller.getStats()).forEach(({ type, audioLevel = 0 }: { type: string; audioLevel?: number }) => {
      if (type === 'media-source') listener(audioLevel);
    });
  }

  call().catch(noop);
  const timer = setInterval(() => void measure().catch(noop), LEVEL_EVERY_MS);
  return () => {
    clearInterval(timer);
    caller.close();
    callee.close();
  };
};

export const phoneWebRtc = (): WebRtc => ({
  ...standard,
  // An iPhone would need a broadcast extension.
  captureScreen: Platform.OS === 'android' ? captureScreen : null,
  // Stopping a track only pauses it here, and Android would go on showing that the screen is shared.
  release: (stream) => (stream as unknown as PhoneStream).release(),
  watchLevel,
  holdDevice: createHoldDevice(),
});
