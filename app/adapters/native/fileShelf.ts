import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import type { FileShelf } from '../../src/fileCapabilities';
import { pathOf, uriOf } from './paths';
import { isDownload } from './transfers';

/** In the documents folder, which the system never clears, unlike the cache that pickers write to. */
export function createFileShelf(): FileShelf {
  const { fs, ios } = BlobUtil;
  const folder = `${fs.dirs.DocumentDir}/shelf`;
  const pathFor = (key: string) => `${folder}/${key.replaceAll('/', '_')}`;

  return {
    async set(key, { uri }) {
      if (!(await fs.exists(folder))) await fs.mkdir(folder);
      if (Platform.OS === 'ios') await ios.excludeFromBackupKey(folder);
      if (await fs.exists(pathFor(key))) await fs.unlink(pathFor(key));
      // A lecture may not fit on the phone twice.
      await (isDownload(uri) ? fs.mv(pathOf(uri), pathFor(key)) : fs.cp(pathOf(uri), pathFor(key)));
    },
    get: async (key) => ((await fs.exists(pathFor(key))) ? { uri: uriOf(pathFor(key)) } : undefined),
    async remove(key) {
      if (await fs.exists(pathFor(key))) await fs.unlink(pathFor(key));
    },
    keys: async () =>
      ((await fs.exists(folder)) ? await fs.ls(folder) : []).map((name) => name.replaceAll('_', '/')),
  };
}
