import type { Bytes } from '../../src/fileCapabilities';

export const bytesOf = (blob: Blob) => ({ uri: URL.createObjectURL(blob), blob, size: blob.size });

export const blobOf = ({ blob }: Bytes) => blob as Blob;
