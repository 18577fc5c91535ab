import type { DocumentType, LocalFile, Pickers } from '../../src/fileCapabilities';
import { bytesOf } from './blobs';

const ACCEPTED: Record<DocumentType, string> = {
  pdf: '.pdf,application/pdf',
  video: '.mp4,.m4v,.mov,.webm',
  docx: '.docx',
  xlsx: '.xlsx',
  csv: '.csv,.tsv',
  text: '.txt',
};

const localFiles = (files?: FileList | null): LocalFile[] =>
  Array.from(files ?? [], (file) => ({ ...bytesOf(file), name: file.name, type: file.type }));

function choose(attributes: { accept: string; multiple?: boolean; capture?: string }) {
  // Safari reports nothing from an input that is not in the page.
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true, ...attributes });
  document.body.append(input);
  return new Promise<LocalFile[]>((resolve) => {
    input.onchange = input.oncancel = () => resolve(localFiles(input.files));
    input.click();
  }).finally(() => input.remove());
}

export const pickers: Pickers = {
  // The device's own camera app, whose focus and resolution a page's video stream cannot match.
  camera: async () =>
    navigator.userActivation.isActive ? choose({ accept: 'image/*', capture: 'environment' }) : 'tap_again',
  gallery: (limit) => choose({ accept: 'image/*,.heic,.heif', multiple: limit > 1 }),
  documents: (types, limit) =>
    choose({ accept: types.map((type) => ACCEPTED[type]).join(), multiple: limit > 1 }),
  onPaste(listener) {
    function paste({ clipboardData }: ClipboardEvent) {
      // Word copies a picture of its text along with the text, and that one is not meant as a screenshot.
      if (!clipboardData?.types.includes('text/rtf')) listener(localFiles(clipboardData?.files));
    }
    addEventListener('paste', paste);
    return () => removeEventListener('paste', paste);
  },
};
