import { saveDocuments } from '@react-native-documents/picker';
import BlobUtil, { type FetchBlobResponse, type StatefulPromise } from 'react-native-blob-util';
import Share from 'react-native-share';
import { v4 as newId } from 'uuid';
import type { Transfers, TransferWatch } from '../../src/fileCapabilities';
import { pathOf, uriOf } from './paths';
import { unlessCancelled } from './pickers';

const downloads = () => `${BlobUtil.fs.dirs.CacheDir}/downloads`;

export const isDownload = (uri: string) => pathOf(uri).startsWith(downloads());

async function statusOf(
  task: StatefulPromise<FetchBlobResponse>,
  direction: 'progress' | 'uploadProgress',
  { signal, onProgress }: TransferWatch,
) {
  // The total is -1 when the server states no length.
  void task[direction]((done, total) => onProgress(total > 0 ? done / total : 0));
  signal.addEventListener('abort', () => void task.cancel());
  return (await task).info().status;
}

/** Native code streams between the file and the network, so no byte passes through JavaScript. */
export const transfers: Transfers = {
  async upload({ url, headers }, { uri }, watch) {
    const task = BlobUtil.fetch('PUT', url, headers, BlobUtil.wrap(pathOf(uri)));
    return { status: await statusOf(task, 'uploadProgress', watch) };
  },

  async download({ url, headers }, watch) {
    const path = `${downloads()}/${newId()}`;
    try {
      const status = await statusOf(BlobUtil.config({ path }).fetch('GET', url, headers), 'progress', watch);
      return { status, bytes: { uri: uriOf(path) } };
    } catch (error) {
      await BlobUtil.fs.unlink(path);
      throw error;
    }
  },

  async readTail({ uri, size }, length) {
    const tail = `${BlobUtil.fs.dirs.CacheDir}/${newId()}`;
    await BlobUtil.fs.slice(pathOf(uri), tail, Math.max(0, size - length), size);
    const bytes = (await BlobUtil.fs.readFile(tail, 'ascii')) as number[];
    await BlobUtil.fs.unlink(tail);
    return String.fromCharCode(...bytes);
  },

  async handOver({ uri }, { name, type }, how) {
    // Other apps show the name that the file has on disk.
    const folder = `${downloads()}/${newId()}`;
    await BlobUtil.fs.mkdir(folder);
    await BlobUtil.fs.mv(pathOf(uri), `${folder}/${name}`);
    const url = uriOf(`${folder}/${name}`);
    if (how === 'share') await Share.open({ url, type, failOnCancel: false });
    else await saveDocuments({ sourceUris: [url], fileName: name, mimeType: type }).catch(unlessCancelled);
  },
};
