import ImageResizer from '@bam.tech/react-native-image-resizer';
import { Image } from 'react-native';
import type { Photos } from '../../src/fileCapabilities';

export const photos: Photos = {
  // Android before 9 cannot read HEIC.
  measure: ({ uri, type }) =>
    Image.getSize(uri).catch((error: unknown) => {
      if (type.startsWith('image/hei')) return undefined;
      throw error;
    }),

  async toJpeg(photo, { width, height }, quality) {
    // The library fits the photo in a box and turns it upright. A square box fits it whichever way up it is.
    const side = Math.max(width, height);
    const { uri, size } = await ImageResizer.createResizedImage(photo.uri, side, side, 'JPEG', quality);
    return { uri, size };
  },
};
