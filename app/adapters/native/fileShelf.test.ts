import { Platform } from 'react-native';
import { blobUtil, paths } from '../../test/blobUtil';
import { createFileShelf } from './fileShelf';

jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('react-native-blob-util', () => jest.requireActual('../../test/blobUtil').blobUtil);
jest.mock('react-native-share', () => ({}));

beforeEach(() => paths.clear());

test('the shelf keeps, lists and removes files in the documents folder', async () => {
  const shelf = createFileShelf();
  await shelf.set('account/1/2', { uri: 'file:///cache/picked' });
  expect([await shelf.keys(), await shelf.get('account/1/2')]).toEqual([
    ['account/1/2'],
    { uri: 'file:///documents/shelf/account_1_2' },
  ]);
  await shelf.remove('account/1/2');
  expect(await shelf.get('account/1/2')).toBeUndefined();
});

test('a paper’s pictures can all be the first to reach the shelf', async () => {
  const shelf = createFileShelf();
  await Promise.all(['a', 'b'].map((key) => shelf.set(key, { uri: 'file:///cache/downloads/1' })));
  expect(await shelf.keys()).toEqual(['a', 'b']);
});

test('an iPhone backs up nothing, and clearing leaves only the shelf and unsent fault reports', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const { fs, ios } = blobUtil;
  const shelf = createFileShelf();
  expect(ios.excludeFromBackupKey).toHaveBeenCalledWith('/documents');
  for (const path of ['/tmp/photo.jpg', '/cache/resized.jpg', '/cache/io.sentry']) await fs.cp('', path);
  await shelf.set('unsent', { uri: 'file:///cache/resized.jpg' });
  await shelf.clearTemporary();
  expect([await fs.ls('/tmp'), await fs.ls('/cache')]).toEqual([[], ['io.sentry']]);
  expect(await shelf.get('unsent')).toBeDefined();
});
