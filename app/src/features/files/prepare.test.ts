import { MEGABYTE } from '@online-classes/contract';
import { aLocalPhoto } from '../../../test/files';
import { prepare } from './prepare';

const photos = {
  measure: async () => ({ width: 3000, height: 4000 }),
  toJpeg: jest.fn(async (_photo, _size, quality) => ({ uri: `at-${quality}`, size: quality * 30_000 })),
};

test('a photo keeps the best quality that fits in 2 MB, however large it was', async () => {
  expect((await prepare({ photos }, 'submission', aLocalPhoto({ size: 30 * MEGABYTE }))).uri).toBe('at-65');
  expect(photos.toJpeg.mock.lastCall[1]).toEqual({ width: 1733, height: 2310 });
});

test('a photo that only the server can read goes as it is', async () => {
  const heic = aLocalPhoto({ name: 'IMG_1.HEIC', type: '' });
  expect(await prepare({ photos: { measure: async () => undefined } }, 'doubt', heic)).toBe(heic);
});

test('a PDF that is cut off is refused before any upload, but a photo that was renamed to one is taken', async () => {
  const file = aLocalPhoto({ name: 'work.pdf', type: 'application/pdf' });
  const transfers = { readTail: async () => 'endstream' };
  const noPhoto = { measure: () => Promise.reject(new Error('Not an image')) };
  for (const purpose of ['material', 'submission'])
    await expect(prepare({ photos: noPhoto, transfers }, purpose, file)).rejects.toMatchObject({
      code: 'file_damaged',
    });
  expect((await prepare({ photos, transfers }, 'submission', file)).type).toBe('image/jpeg');
});

test.each([
  ['file_empty', { size: 0 }, {}],
  ['file_too_large', { type: 'application/pdf', size: 11 * MEGABYTE }, {}],
  ['file_wrong_type', { type: 'application/msword' }, {}],
  ['file_wrong_type', { type: 'video/mp4' }, {}],
  ['file_damaged', {}, { measure: () => Promise.reject(new Error('Not an image')) }],
  ['image_too_many_pixels', {}, { measure: async () => ({ width: 20_000, height: 20_000 }) }],
])('%s is found before any upload', async (code, file, device) => {
  await expect(
    prepare(
      { photos: { ...photos, ...device }, transfers: { readTail: async () => '%%EOF' } },
      'submission',
      aLocalPhoto(file),
    ),
  ).rejects.toMatchObject({
    code,
  });
});
