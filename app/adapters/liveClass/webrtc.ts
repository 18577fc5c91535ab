import type { Unsubscribe } from '../../src/capabilities';

/** What a live class needs of a browser or of react-native-webrtc, so that its client is written once. */
export interface WebRtc {
  RTCPeerConnection: typeof RTCPeerConnection;
  MediaStream: typeof MediaStream;
  mediaDevices: Pick<MediaDevices, 'getUserMedia'>;
  /** Null where the screen cannot be shared. It rejects if the user declines. */
  captureScreen: (() => Promise<MediaStream>) | null;
  /** Ends a capture, and gives the device back. */
  release: (stream: MediaStream) => void;
  watchLevel: (microphone: MediaStream, listener: (level: number) => void) => Unsubscribe;
  /** Keeps the screen awake, the sound on the loudspeaker, and the class going behind another app. */
  holdDevice: () => Unsubscribe;
}

export const LEVEL_EVERY_MS = 150;
