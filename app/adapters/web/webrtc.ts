import type { WebRtc } from '../webrtc';

export const browserWebRtc = (): WebRtc => ({
  RTCPeerConnection,
  MediaStream,
  mediaDevices: navigator.mediaDevices,
  // Browsers on phones cannot capture the screen.
  canShareScreen: isSecureContext && 'getDisplayMedia' in navigator.mediaDevices,
});
