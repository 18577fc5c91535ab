import { readFile } from 'node:fs/promises';
import { files, MEGABYTE, MINUTE, PHOTO_MAX_BYTES } from '@online-classes/contract';
import sharp from 'sharp';
import { beforeAll, expect, test } from 'vitest';
import { bytesOf } from '../../../test/downloads';
import { aBatch, byId } from '../../../test/factories/batches';
import { A_PDF, aFile, AN_MP4, aPhoto, startUpload } from '../../../test/factories/files';
import { aMaterial } from '../../../test/factories/study';
import { sharedInstitute } from '../../../test/harness';

const institute = sharedInstitute();
const WEBM = await readFile(new URL('../../../dev/demo/lecture.webm', import.meta.url));
const HEIC = await readFile(new URL('../../../test/fixtures/red-over-blue.heic', import.meta.url));
let student;
beforeAll(async () => void (student = await institute.person('student')));

const upload = (bytes, purpose = 'assignment', name) =>
  aFile(institute, institute.admin, purpose, { bytes, name });
const imageAt = async (url) => sharp(await bytesOf(institute, { url }));
const plain = (width, height, background) => sharp({ create: { width, height, channels: 4, background } });

async function topLeftOf({ url }) {
  const pixel = await (await imageAt(url)).extract({ left: 2, top: 2, width: 1, height: 1 }).raw().toBuffer();
  return [...pixel].map((level) => Math.round(level / 255));
}

// Where a camera that writes each orientation stores the corner that should show at the top left.
const CORNERS = [
  'northwest',
  'northeast',
  'southeast',
  'southwest',
  'northwest',
  'southwest',
  'southeast',
  'northeast',
];

test.each(CORNERS.map((gravity, index) => [index + 1, gravity]))(
  'a photo in EXIF orientation %i is stored upright, without its location',
  async (orientation, gravity) => {
    const taken = (orientation > 4 ? plain(80, 60, 'blue') : plain(60, 80, 'blue'))
      .composite([{ input: await plain(20, 20, 'red').png().toBuffer(), gravity }])
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '25/1 10/1 0/1' } })
      .withMetadata({ orientation });
    const file = await upload(await taken.jpeg().toBuffer());
    expect([file.width, file.height, await topLeftOf(file)]).toEqual([60, 80, [1, 0, 0]]);
    expect((await (await imageAt(file.url)).metadata()).exif).toBeUndefined();
  },
);

test('the bytes decide the type: a HEIC becomes a JPEG, and so does a JPEG named .HEIC', async () => {
  const heic = await upload(HEIC, 'assignment', 'IMG_1.jpg');
  expect([heic.type, await topLeftOf(heic)]).toEqual(['image/jpeg', [1, 0, 0]]);
  expect(await upload(await aPhoto(), 'assignment', 'IMG_2.HEIC')).toMatchObject({
    name: 'IMG_2.jpg',
    type: 'image/jpeg',
  });
});

test('a large photo is cut to 2 MB, a long screenshot keeps its width, and transparency turns white', async () => {
  const noise = { type: 'gaussian', mean: 128, sigma: 60 };
  const grainy = sharp({ create: { width: 2400, height: 2000, channels: 3, background: 'grey', noise } });
  expect((await upload(await grainy.jpeg({ quality: 95 }).toBuffer())).size).toBeLessThanOrEqual(
    PHOTO_MAX_BYTES,
  );

  const screenshot = await upload(await plain(720, 5000, 'transparent').png().toBuffer());
  expect([screenshot.width, await topLeftOf(screenshot)]).toEqual([720, [1, 1, 1]]);
});

/** A small JPEG whose header claims 400 megapixels. */
async function hugeInPixels() {
  const jpeg = await aPhoto();
  const frame = jpeg.indexOf(Buffer.from('ffc0', 'hex'));
  for (const side of [5, 7]) jpeg.writeUInt16BE(20_000, frame + side);
  return jpeg;
}
const cut = (bytes) => bytes.subarray(0, Math.floor(bytes.length * 0.8));

test.each([
  ['an empty file', 'file_empty', 'assignment', () => Buffer.alloc(0)],
  ['a page', 'file_wrong_type', 'assignment', () => Buffer.from('<!doctype html><script>alert(1)</script>')],
  ['an SVG', 'file_wrong_type', 'assignment', () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>')],
  ['a PDF where a photo is wanted', 'file_wrong_type', 'question', () => A_PDF],
  ['a cut-off photo', 'file_damaged', 'assignment', async () => cut(await aPhoto(900, 900))],
  ['a cut-off HEIC', 'file_damaged', 'assignment', () => cut(HEIC)],
  ['a cut-off PDF', 'file_damaged', 'material', () => cut(A_PDF)],
  ['a cut-off MP4', 'file_damaged', 'material', () => cut(AN_MP4)],
  ['a cut-off WebM', 'file_damaged', 'material', () => cut(WEBM)],
  ['a photo that is huge in pixels', 'image_too_many_pixels', 'assignment', hugeInPixels],
  [
    'a photo at a PDF’s size',
    'file_too_large',
    'assignment',
    async () => Buffer.concat([await aPhoto()], 11 * MEGABYTE),
  ],
])('%s is refused as %s', async (_, code, purpose, make) => {
  await expect(upload(await make(), purpose, 'notes.pdf')).toBeRefused(code);
});

test('a file past the limit is refused before any byte is sent, and a 2 GB lecture is not', async () => {
  await expect(startUpload(student, 'submission', 10 * MEGABYTE + 1)).toBeRefused('file_too_large');
  expect((await startUpload(institute.admin, 'material', 2100 * MEGABYTE)).target).not.toBeNull();
  await expect(startUpload(student, 'material', 100)).toBeRefused('no_access');
});

test('nobody can take over another’s upload, or pile up unused ones', async () => {
  const [{ id }, other] = [await startUpload(student, 'doubt', 100), await institute.person('student')];
  await expect(startUpload(other, 'doubt', 100, 'Mine', id)).toBeRefused('no_access');
  for (let count = 0; count < 50; count++) await startUpload(other, 'doubt', 100);
  await expect(startUpload(other, 'doubt', 100)).toBeRefused('too_many_uploads');
});

test('the latest place in a video wins, whenever it arrives, and is each person’s own', async () => {
  const batch = await aBatch(institute);
  const video = byId((await aMaterial(institute, batch, { bytes: WEBM })).file);
  const save = (seconds, ms) =>
    batch.student.call(files.savePosition, { ...video, body: { seconds, at: institute.clock.in(ms) } });
  await save(900, 60 * MINUTE);
  institute.clock.advance(MINUTE);
  await save(40, 0);
  await save(500, -10 * MINUTE);
  expect((await batch.student.call(files.position, video)).position.seconds).toBe(40);
  expect(await batch.teacher.call(files.position, video)).toEqual({ position: null });
});
