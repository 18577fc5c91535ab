import { errorCodes, isErrorWithCode, keepLocalCopy, pick, types } from '@react-native-documents/picker';
import BlobUtil from 'react-native-blob-util';
import { type ImagePickerResponse, launchCamera, launchImageLibrary } from 'react-native-image-picker';
import type { LocalFile, Pickers } from '../../src/fileCapabilities';
import { pathOf } from './paths';

/** The document picker reports a cancel by rejecting. */
export function unlessCancelled(error: unknown): never[] {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return [];
  throw error;
}

function photosOf({ errorCode, errorMessage, assets = [] }: ImagePickerResponse): LocalFile[] {
  if (errorCode) throw new Error(errorMessage ?? errorCode);
  return assets.map(({ uri = '', fileName = 'photo.jpg', type = 'image/jpeg', fileSize = 0 }) => ({
    uri,
    name: fileName,
    type,
    size: fileSize,
  }));
}

/** What was picked may be in a cloud drive, and may state no size. A copy in our cache has neither trouble. */
async function localCopy(uri: string, name: string) {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'picked' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') throw new Error(copy.copyError);
  const { size } = await BlobUtil.fs.stat(pathOf(copy.localUri));
  return { uri: copy.localUri, name, size };
}

export const pickers: Pickers = {
  async camera() {
    const response = await launchCamera({ mediaType: 'photo', cameraType: 'back' });
    return response.errorCode && response.errorCode !== 'others' ? 'denied' : photosOf(response);
  },
  gallery: async (limit) => photosOf(await launchImageLibrary({ mediaType: 'photo', selectionLimit: limit })),
  async documents(wanted, limit) {
    const type = wanted.flatMap((name) => types[name === 'text' ? 'plainText' : name]);
    const files: LocalFile[] = [];
    for (const picked of await pick({ type, allowMultiSelection: limit > 1 }).catch(unlessCancelled))
      files.push({ ...(await localCopy(picked.uri, picked.name ?? 'file')), type: picked.type ?? '' });
    return files;
  },
  onPaste: null,
};
