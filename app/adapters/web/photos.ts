import type { Photos, PixelSize } from '../../src/fileCapabilities';
import { blobOf, bytesOf } from './blobs';

const sizeOf = (src: string) =>
  new Promise<PixelSize>((resolve, reject) => {
    const image = Object.assign(new Image(), { src, onerror: reject });
    image.onload = () => resolve({ width: image.naturalWidth, height: image.naturalHeight });
  });

export const photos: Photos = {
  measure: (photo) =>
    sizeOf(photo.uri).catch(async (error: unknown) => {
      // HEIC, which only Safari reads.
      if ((await blobOf(photo).slice(4, 8).text()) === 'ftyp') return undefined;
      throw error;
    }),

  async toJpeg(photo, { width, height }, quality) {
    const bitmap = await createImageBitmap(blobOf(photo));
    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext('2d');
    if (!context) throw new Error('There is no memory for a canvas');
    Object.assign(context, { fillStyle: 'white', imageSmoothingQuality: 'high' });
    context.fillRect(0, 0, width, height);
    context.drawImage(bitmap, 0, 0, width, height);
    bitmap.close();
    return bytesOf(await canvas.convertToBlob({ type: 'image/jpeg', quality: quality / 100 }));
  },
};
