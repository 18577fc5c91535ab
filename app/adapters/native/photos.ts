import ImageEditor from '@react-native-community/image-editor';
import { Image } from 'react-native';
import type { Photos } from '../../src/fileCapabilities';

export const photos: Photos = {
  // Android before 9 cannot read HEIC.
  measure: ({ uri, type }) =>
    Image.getSize(uri).catch((error: unknown) => {
      if (type.startsWith('image/hei')) return undefined;
      throw error;
    }),

  async toJpeg(photo, displaySize, quality) {
    // The library takes its number types from a path that React Native no longer exports.
    const jpeg: { uri: string; size: number } = await ImageEditor.cropImage(photo.uri, {
      offset: { x: 0, y: 0 },
      size: await Image.getSize(photo.uri),
      displaySize,
      format: 'jpeg',
      quality: quality / 100,
    });
    return { uri: jpeg.uri, size: jpeg.size };
  },
};
