import ImageEditor from '@react-native-community/image-editor';
import { keepLocalCopy, pick, saveDocuments } from '@react-native-documents/picker';
import { render } from '@testing-library/react-native';
import { Image } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import Pdf from 'react-native-pdf';
import Share from 'react-native-share';
import Video from 'react-native-video';
import { fileCapabilities } from './files';

jest.mock('@react-native-community/image-editor', () => ({ cropImage: jest.fn() }));
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  saveDocuments: jest.fn(),
  types: { pdf: 'application/pdf' },
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error) => 'code' in error,
}));
jest.mock('react-native-blob-util', () => jest.requireActual('../../test/blobUtil').blobUtil);
jest.mock('react-native-image-picker', () => ({ launchCamera: jest.fn(), launchImageLibrary: jest.fn() }));
jest.mock('react-native-pdf', () => jest.fn());
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-video', () => jest.fn());

const { pickers, photos, transfers, PdfView, VideoView } = fileCapabilities;
const CANCELLED = Object.assign(new Error('user canceled'), { code: 'OPERATION_CANCELED' });

test('the camera and the gallery give photos, nothing on a cancel, and say when they are denied or fail', async () => {
  launchCamera.mockResolvedValue({
    assets: [{ uri: 'file:///a.jpg', fileName: 'a.jpg', type: 'image/jpeg', fileSize: 5 }],
  });
  expect(await pickers.camera()).toEqual([
    { uri: 'file:///a.jpg', name: 'a.jpg', type: 'image/jpeg', size: 5 },
  ]);
  launchCamera.mockResolvedValue({ errorCode: 'permission' });
  expect(await pickers.camera()).toBe('denied');
  launchImageLibrary.mockResolvedValue({ didCancel: true });
  expect(await pickers.gallery(5)).toEqual([]);
  launchImageLibrary.mockResolvedValue({ errorCode: 'others', errorMessage: 'No activity' });
  await expect(pickers.gallery(5)).rejects.toThrow('No activity');
});

test('a document is copied and keeps its name, a cancel gives nothing, and a failed copy rejects', async () => {
  pick.mockResolvedValue([
    { uri: 'content://drive/1', name: 'गृहकार्य.pdf', type: 'application/pdf', size: null },
  ]);
  keepLocalCopy.mockResolvedValue([{ status: 'success', localUri: 'file:///cache/1/picked' }]);
  expect(await pickers.documents(['pdf'], 5)).toEqual([
    { uri: 'file:///cache/1/picked', name: 'गृहकार्य.pdf', type: 'application/pdf', size: 900 },
  ]);
  keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'No space' }]);
  await expect(pickers.documents(['pdf'], 5)).rejects.toThrow('No space');
  pick.mockRejectedValue(CANCELLED);
  expect(await pickers.documents(['pdf'], 5)).toEqual([]);
});

test('a photo is scaled down whole, and a HEIC that the phone cannot read is left to the server', async () => {
  jest.spyOn(Image, 'getSize').mockResolvedValue({ width: 300, height: 400 });
  ImageEditor.cropImage.mockResolvedValue({ uri: 'file:///small', size: 7 });
  expect(await photos.toJpeg({ uri: 'file:///big' }, { width: 30, height: 40 }, 80)).toEqual({
    uri: 'file:///small',
    size: 7,
  });
  expect(ImageEditor.cropImage).toHaveBeenCalledWith('file:///big', {
    offset: { x: 0, y: 0 },
    size: { width: 300, height: 400 },
    displaySize: { width: 30, height: 40 },
    format: 'jpeg',
    quality: 0.8,
  });
  Image.getSize.mockRejectedValue(new Error('Unknown format'));
  expect(await photos.measure({ type: 'image/heic' })).toBeUndefined();
  await expect(photos.measure({ type: 'image/jpeg' })).rejects.toThrow();
});

/** The library's task: half done, and then answered with the status, or hanging if there is none. */
function nextTransfer(status) {
  let cancel;
  const task = new Promise((resolve, reject) => {
    cancel = () => reject(new Error('canceled'));
    if (status) resolve({ info: () => ({ status }) });
  });
  const halfWay = (listener) => listener('50', '100');
  BlobUtil.fetch.mockReturnValue(Object.assign(task, { cancel, progress: halfWay, uploadProgress: halfWay }));
  const stopping = new AbortController();
  return { signal: stopping.signal, stop: () => stopping.abort(), onProgress: jest.fn() };
}

test('an upload streams from its path, and a stopped download leaves nothing', async () => {
  const [target, watch] = [{ url: 'https://store/a', headers: {} }, nextTransfer(403)];
  expect(await transfers.upload(target, { uri: 'file:///my%20page' }, watch)).toEqual({ status: 403 });
  expect(BlobUtil.fetch).toHaveBeenCalledWith('PUT', target.url, {}, 'wrapped:/my page');
  expect(watch.onProgress).toHaveBeenCalledWith(0.5);

  const hanging = nextTransfer();
  const downloading = transfers.download(target, hanging);
  hanging.stop();
  await expect(downloading).rejects.toThrow('canceled');
  expect(BlobUtil.fs.unlink).toHaveBeenCalledTimes(1);
});

test('a file is handed over under its name, and a cancel is no failure', async () => {
  const handOver = (how) =>
    transfers.handOver({ uri: 'file:///cache/1' }, { name: 'Receipt 1.pdf', type: 'application/pdf' }, how);
  await handOver('share');
  expect(Share.open.mock.lastCall[0]).toMatchObject({
    url: expect.stringMatching(/\/Receipt%201\.pdf$/),
    failOnCancel: false,
  });
  saveDocuments.mockRejectedValue(CANCELLED);
  await expect(handOver('save')).resolves.toBeUndefined();
});

test('the video starts at its place in milliseconds, and reports pausing and stalling', async () => {
  const heard = { onPlayingChange: jest.fn(), onStall: jest.fn() };
  await render(
    <VideoView source={{ uri: 'https://store/a', startAt: 1.5, playing: true }} speed={2} {...heard} />,
  );
  const [video] = Video.mock.lastCall;
  expect(video).toMatchObject({ source: { startPosition: 1500 }, rate: 2, controls: true });
  video.onPlaybackRateChange({ playbackRate: 0 });
  for (const isBuffering of [true, false]) video.onBuffer({ isBuffering });
  expect([heard.onPlayingChange.mock.calls, heard.onStall.mock.calls]).toEqual([[[false]], [[]]]);
});

test('the PDF view checks certificates, and tells a password from other failures', async () => {
  const onError = jest.fn();
  await render(<PdfView uri="https://store/a" turnTo={{ page: 3 }} zoom={1} onError={onError} />);
  const [pdf] = Pdf.mock.lastCall;
  expect(pdf).toMatchObject({ trustAllCerts: false, page: 3 });
  for (const message of ['Password required or incorrect password.', 'Load pdf failed'])
    pdf.onError(new Error(message));
  expect(onError.mock.calls).toEqual([['password'], ['other']]);
});

test('the PDF view turns to the same page again, and takes its download along when it closes', async () => {
  const setPage = jest.fn();
  Pdf.mockImplementation(({ ref }) => void (ref.current = { setPage }));
  const view = () => <PdfView uri="https://store/a" turnTo={{ page: 1 }} zoom={1} />;
  const { rerender, unmount } = await render(view());
  setPage.mockClear();
  await rerender(view());
  expect(setPage.mock.calls).toEqual([[1]]);
  await unmount();
  expect(BlobUtil.fs.unlink).toHaveBeenLastCalledWith(`/cache/${Pdf.mock.lastCall[0].source.cacheFileName}`);
});

test('only the end of a large file is read, through a copy that is then removed', async () => {
  // Both platforms give `ascii` as an array of signed bytes.
  Object.assign(BlobUtil.fs, { slice: jest.fn(), readFile: async () => [-1, ...Buffer.from('%%EOF')] });
  expect(await transfers.readTail({ uri: 'file:///cache/picked', size: 9000 }, 1000)).toContain('%%EOF');
  const [source, copy, ...range] = BlobUtil.fs.slice.mock.lastCall;
  expect([source, ...range]).toEqual(['/cache/picked', 8000, 9000]);
  expect(BlobUtil.fs.unlink).toHaveBeenLastCalledWith(copy);
});
