import { render, screen } from '@testing-library/react-native';
import { permissions as devicePermissions, mediaDevices } from 'react-native-webrtc';
import { createCapture } from '../capture';
import { FeedView } from './FeedView';
import { permissions } from './permissions';
import { phoneWebRtc } from './webrtc';

jest.mock('react-native-webrtc', () => ({
  RTCView: 'RTCView',
  permissions: { request: jest.fn() },
  mediaDevices: { getUserMedia: jest.fn() },
}));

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
  const track = { stop: jest.fn(), addEventListener: jest.fn() };
  mediaDevices.getUserMedia.mockReturnValueOnce(
    new Promise((resolve) => setTimeout(resolve, 500, { getTracks: () => [track] })),
  );
  const capture = createCapture(phoneWebRtc, jest.fn());
  void capture.set('microphone', true);
  await jest.advanceTimersByTimeAsync(100);
  capture.stop();
  await jest.advanceTimersByTimeAsync(400);
  expect([track.stop.mock.calls.length, capture.sending().microphone]).toEqual([1, false]);
});

test('a refused capture rejects, and nothing is sent', async () => {
  mediaDevices.getUserMedia.mockRejectedValueOnce({ name: 'SecurityError', message: 'Permission denied.' });
  const capture = createCapture(phoneWebRtc, jest.fn());
  await expect(capture.set('camera', true)).rejects.toMatchObject({ name: 'SecurityError' });
  expect(capture.sending().camera).toBe(false);
});
