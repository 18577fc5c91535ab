import { render, screen } from '@testing-library/react-native';
import { AppRegistry, Platform } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import { permissions as devicePermissions, mediaDevices, RTCPeerConnection } from 'react-native-webrtc';
import { createCapture } from '../liveClass/capture';
import { liveClassClient } from '../liveClass/client';
import { startSending } from '../liveClass/sending';
import { FeedView } from './FeedView';
import { permissions } from './permissions';
import { phoneWebRtc } from './webrtc';

jest.mock('react-native-webrtc', () => ({
  RTCView: 'RTCView',
  permissions: { request: jest.fn() },
  mediaDevices: { getUserMedia: jest.fn(), getDisplayMedia: jest.fn() },
  RTCPeerConnection: jest.fn(),
}));
jest.mock('react-native-incall-manager', () => ({ start: jest.fn(), stop: jest.fn() }));

jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();

const aStream = () => ({ getTracks: () => [{ addEventListener: jest.fn() }], release: jest.fn() });

test('a permission is granted, denied, or denied when asking fails', async () => {
  devicePermissions.request
    .mockResolvedValueOnce(true)
    .mockResolvedValueOnce(false)
    .mockRejectedValueOnce(new TypeError());
  expect(await Promise.all(['camera', 'microphone', 'camera'].map(permissions.request))).toEqual([
    true,
    false,
    false,
  ]);
  expect(devicePermissions.request).toHaveBeenCalledWith({ name: 'microphone' });
});

test('video is drawn from the stream’s URL, and sound needs no view', async () => {
  const feed = { id: 'one', stream: { toURL: () => 'stream-tag' } };
  await render(
    <>
      <FeedView kind="video" label="video" feed={feed} />
      <FeedView kind="audio" label="audio" feed={feed} />
    </>,
  );
  expect(screen.getByLabelText('video')).toHaveProp('streamURL', 'stream-tag');
  expect(screen.queryByLabelText('audio')).toBeNull();
});

test('a microphone that is switched off while it is still opening ends up off', async () => {
  const stream = aStream();
  mediaDevices.getUserMedia.mockReturnValueOnce(new Promise((resolve) => setTimeout(resolve, 500, stream)));
  const capture = createCapture(phoneWebRtc(), jest.fn());
  void capture.set('microphone', true);
  await jest.advanceTimersByTimeAsync(100);
  capture.stop();
  await jest.advanceTimersByTimeAsync(400);
  expect([stream.release.mock.calls.length, capture.streams.microphone]).toEqual([1, null]);
});

test('a refused capture rejects, and nothing is sent', async () => {
  mediaDevices.getUserMedia.mockRejectedValueOnce({ name: 'SecurityError', message: 'Permission denied.' });
  const capture = createCapture(phoneWebRtc(), jest.fn());
  await expect(capture.set('camera', true)).rejects.toMatchObject({ name: 'SecurityError' });
  expect(capture.streams.camera).toBeNull();
});

test('an Android phone shares its screen at 1280 pixels unless the user declines, and an iPhone cannot', async () => {
  expect(phoneWebRtc().captureScreen).toBeNull();
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const capture = createCapture(phoneWebRtc(), jest.fn());
  platform.restore();

  const stream = aStream();
  mediaDevices.getDisplayMedia
    .mockRejectedValueOnce({ name: 'Error', message: 'NotAllowedError' })
    .mockResolvedValueOnce(stream);
  await expect(capture.set('screen', true)).rejects.toMatchObject({ message: 'NotAllowedError' });
  await capture.set('screen', true);
  expect(mediaDevices.getDisplayMedia).toHaveBeenLastCalledWith({
    android: { resolutionScale: 1280 / 2668 },
  });
  await capture.set('screen', false);
  expect(stream.release).toHaveBeenCalledTimes(1);
});

test('from the first join until leaving, the phone is set up as for a video call', () => {
  const client = liveClassClient(phoneWebRtc(), () => ({ limitQuality: jest.fn() }));
  for (const stay of [new AbortController(), new AbortController()]) {
    void client.join({}, { signal: stay.signal, onData: jest.fn(), onParticipantCount: jest.fn() });
    stay.abort();
  }
  expect([InCallManager.start.mock.calls, InCallManager.stop.mock.calls]).toEqual([
    [[{ media: 'video' }]],
    [],
  ]);
  client.leave();
  expect(InCallManager.stop).toHaveBeenCalledTimes(1);
});

test('the microphone’s level is read from a call to oneself, which is hung up afterwards', async () => {
  const steps = [
    'addEventListener',
    'addTrack',
    'setLocalDescription',
    'setRemoteDescription',
    'createAnswer',
    'close',
  ];
  const peer = Object.fromEntries(steps.map((step) => [step, jest.fn()]));
  peer.getStats = async () =>
    new Map([
      ['a', { type: 'transport' }],
      ['b', { type: 'media-source', audioLevel: 0.4 }],
    ]);
  RTCPeerConnection.mockReturnValue(peer);
  const heard = jest.fn();
  const stop = phoneWebRtc().watchLevel(aStream(), heard);
  await jest.advanceTimersByTimeAsync(200);
  stop();
  await jest.advanceTimersByTimeAsync(1000);
  expect([heard.mock.calls, peer.close.mock.calls.length]).toEqual([[[0.4]], 2]);
});

test('the wish to keep a camera’s resolution reaches native code in its own spelling', async () => {
  const SendParameters = jest.requireActual('react-native-webrtc/src/RTCRtpSendParameters').default;
  const parameters = new SendParameters({ codecs: [], headerExtensions: [], rtcp: {}, encodings: [] });
  const sender = { getParameters: () => parameters, setParameters: jest.fn(async () => {}) };
  const peer = {
    addTransceiver: () => ({ sender }),
    createOffer: () => ({}),
    setLocalDescription: jest.fn(),
  };
  const camera = { getTracks: () => [{ kind: 'video', readyState: 'live' }] };
  await startSending(jest.fn(), () => ({ peer })).set('camera', camera);
  expect(JSON.stringify(sender.setParameters.mock.lastCall)).toContain('MAINTAIN_RESOLUTION');
});
