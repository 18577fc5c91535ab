import { mediaDevices, MediaStream, RTCPeerConnection } from 'react-native-webrtc';
import type { WebRtc } from '../webrtc';

export const phoneWebRtc = {
  RTCPeerConnection,
  MediaStream,
  mediaDevices,
  canShareScreen: false,
} as unknown as WebRtc;
