import { expect, test } from 'vitest';
import { checkedAnswer, checkedOffer } from './sdp';

const track = (kind, mid) => [
  `m=${kind} 9 UDP/TLS/RTP/SAVPF 96`,
  `a=mid:${mid}`,
  'a=candidate:1 1 udp 1 127.0.0.9 5000 typ host',
];
const sdpOf = (...tracks) =>
  ['v=0', 'o=- 1 1 IN IP4 127.0.0.1', 's=-', 't=0 0', ...tracks.flat(), ''].join('\r\n');

test.each([
  ['video as a microphone', 'microphone', sdpOf(track('video', 0))],
  ['sound as a camera', 'camera', sdpOf(track('audio', 0))],
  ['a second track', 'microphone', sdpOf(track('audio', 0), track('video', 1))],
  ['a data channel', 'camera', sdpOf(track('video', 0), track('application', 1))],
  ['text that is no offer', 'screen', 'hello'],
])('an offer of %s is refused', (_, source, sdp) => {
  expect(() => checkedOffer(sdp, source)).toThrow('must hold one');
});

test('no address that a client names reaches Janus', () => {
  const sdp = sdpOf(track('audio', 0));
  for (const passed of [checkedOffer(sdp, 'microphone'), checkedAnswer(sdp)]) {
    expect(passed).toContain('m=audio');
    expect(passed).not.toContain('127.0.0.9');
  }
});
