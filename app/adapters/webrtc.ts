/** The part of WebRTC that a browser and react-native-webrtc both provide, so that a class client is written once. */
export interface WebRtc {
  RTCPeerConnection: typeof RTCPeerConnection;
  MediaStream: typeof MediaStream;
  mediaDevices: Pick<MediaDevices, 'getUserMedia' | 'getDisplayMedia'>;
  canShareScreen: boolean;
}
