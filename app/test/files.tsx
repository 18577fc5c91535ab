import { randomUUID } from 'node:crypto';
import { files, MINUTE } from '@online-classes/contract';
import { View } from 'react-native';

export const aLocalPhoto = (details) => ({
  uri: `file:///cache/${randomUUID()}.jpg`,
  name: 'page.jpg',
  type: 'image/jpeg',
  size: 5_000_000,
  ...details,
});

export const aSignedFile = (server, { id = randomUUID(), ...details } = {}) => ({
  id,
  name: 'page.jpg',
  kind: 'image',
  type: 'image/jpeg',
  size: 500_000,
  width: 600,
  height: 800,
  url: `/transfer/${randomUUID()}`,
  thumbnailUrl: null,
  expiresAt: server.in(15 * MINUTE),
  ...details,
});

/** A device whose pickers give one photo, and whose transfers succeed while the scripted server is online. */
export function scriptedFiles(server) {
  server.on(files.startUpload, () => ({ target: { url: `/transfer/${randomUUID()}`, headers: {} } }));
  server.on(files.finishUpload, ({ params }) => aSignedFile(server, params));
  server.on(files.get, ({ params }) => aSignedFile(server, params));
  async function transfer() {
    if (!server.online) throw new Error('The transfer broke off');
    return { status: 200, bytes: { uri: 'file:///downloaded' } };
  }
  const Shown = ({ label, ...props }) => <View accessible aria-label={`Showing ${label}`} {...props} />;
  const pick = () => jest.fn(async () => [aLocalPhoto()]);
  return {
    pickers: { camera: pick(), gallery: pick(), documents: pick(), onPaste: null },
    photos: {
      measure: async () => ({ width: 3000, height: 4000 }),
      toJpeg: async ({ uri }) => ({ uri, size: 500_000 }),
    },
    transfers: {
      upload: jest.fn(transfer),
      download: jest.fn(transfer),
      handOver: jest.fn(),
      readTail: async () => '%%EOF',
    },
    VideoView: Shown,
    PdfView: Shown,
  };
}
