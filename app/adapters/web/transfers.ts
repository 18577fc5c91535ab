import type { Transfers, TransferWatch } from '../../src/fileCapabilities';
import { blobOf, bytesOf } from './blobs';

/** `fetch` reports no progress on an upload. A browser keeps a large blob on disk, so neither way fills memory. */
function transfer(
  { url, headers }: { url: string; headers: Record<string, string> },
  { signal, onProgress }: TransferWatch,
  body?: Blob,
) {
  return new Promise<XMLHttpRequest>((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open(body ? 'PUT' : 'GET', url);
    request.responseType = 'blob';
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    (body ? request.upload : request).onprogress = ({ loaded, total }) => onProgress(total && loaded / total);
    request.onload = () => resolve(request);
    request.onerror = request.onabort = () => reject(new Error('The transfer broke off'));
    signal.addEventListener('abort', () => request.abort());
    request.send(body);
  });
}

function askBeforeClosing() {
  const ask = (event: Event) => event.preventDefault();
  addEventListener('beforeunload', ask);
  return () => removeEventListener('beforeunload', ask);
}

export const transfers: Transfers = {
  askBeforeClosing,
  readTail: (file, length) => blobOf(file).slice(-length).text(),
  upload: (target, bytes, watch) => transfer(target, watch, blobOf(bytes)).finally(askBeforeClosing()),
  async download(from, watch) {
    const request = await transfer(from, watch);
    return { status: request.status, bytes: bytesOf(request.response as Blob) };
  },
  async handOver(bytes, { name, type }, how) {
    const save = () =>
      Object.assign(document.createElement('a'), { href: bytes.uri, download: name }).click();
    if (how === 'save' || !('share' in navigator)) return save();
    await navigator.share({ files: [new File([blobOf(bytes)], name, { type })] }).catch((error: unknown) => {
      if ((error as Error).name !== 'AbortError') save();
    });
  },
};
