import { noop } from 'es-toolkit';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import type { FileShelf } from '../../src/fileCapabilities';
import { pathOf, uriOf } from './paths';
import { isDownload } from './transfers';

/** The system may clear these folders at any time, so every library copes. Only unsent fault reports stay. */
async function clearTemporary() {
  const { fs } = BlobUtil;
  const { CacheDir, DocumentDir } = fs.dirs;
  for (const folder of Platform.OS === 'ios'
    ? [CacheDir, DocumentDir.replace(/[^/]+$/, 'tmp')]
    : [CacheDir]) {
    const names = (await fs.ls(folder)).filter((name) => !name.endsWith('sentry'));
    await Promise.allSettled(names.map((name) => fs.unlink(`${folder}/${name}`)));
  }
}

/** In the documents folder, which the system never clears, unlike the cache that pickers write to. */
export function createFileShelf(): FileShelf {
  const { fs, ios } = BlobUtil;
  const folder = `${fs.dirs.DocumentDir}/shelf`;
  const pathFor = (key: string) => `${folder}/${key.replaceAll('/', '_')}`;

  // MMKV's files lie there too. On Android, the manifest turns backups off.
  if (Platform.OS === 'ios') ios.excludeFromBackupKey(fs.dirs.DocumentDir).catch(noop);

  async function remove(key: string) {
    if (await fs.exists(pathFor(key))) await fs.unlink(pathFor(key));
  }

  return {
    async set(key, { uri }) {
      // It rejects if the folder is there. Asking first would not help, since several files may come at once.
      await fs.mkdir(folder).catch(noop);
      await remove(key);
      // A lecture may not fit on the phone twice.
      await (isDownload(uri) ? fs.mv(pathOf(uri), pathFor(key)) : fs.cp(pathOf(uri), pathFor(key)));
    },
    get: async (key) => ((await fs.exists(pathFor(key))) ? { uri: uriOf(pathFor(key)) } : undefined),
    remove,
    keys: async () =>
      ((await fs.exists(folder)) ? await fs.ls(folder) : []).map((name) => name.replaceAll('_', '/')),
    clearTemporary,
  };
}
