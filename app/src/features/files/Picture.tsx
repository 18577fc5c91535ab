import ImageOff from 'lucide-react-native/icons/image-off';
import { Image, View } from 'react-native';
import { useStrings } from '../../core/i18n/catalogue';
import { commonStrings } from '../../core/i18n/common';
import { Button, radius, useColors } from '../../ui';
import { Enlargeable } from './Enlargeable';
import { type ShownFile, useSource } from './source';
import { fileStrings } from './strings';

const THUMBNAIL_SERVES_UP_TO = 120;

interface Props {
  file: ShownFile | Pick<ShownFile, 'id' | 'width' | 'height'>;
  label: string;
  maxHeight?: number;
}

function PictureOfFile({ file, label, maxHeight = 360 }: Props) {
  const t = useStrings(fileStrings);
  const { retry } = useStrings(commonStrings);
  const { sunken, line } = useColors();
  const { data, error, refetch, recover } = useSource(file, maxHeight <= THUMBNAIL_SERVES_UP_TO);
  if (error)
    return (
      <Button
        kind="neutral"
        icon={ImageOff}
        label={retry}
        spokenLabel={t.pictureFailed(label)}
        onPress={refetch}
      />
    );

  // The space is taken before the picture comes, so that nothing jumps.
  const [width, height] = [file.width ?? maxHeight, file.height ?? maxHeight];
  const box = {
    width: Math.min(width, (maxHeight * width) / height),
    maxWidth: '100%',
    aspectRatio: width / height,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: line,
    borderRadius: radius.field,
    backgroundColor: sunken,
  } as const;
  if (!data) return <View style={box} />;
  return (
    <Enlargeable uri={data.uri} file={file} label={label} style={box}>
      <Image
        aria-label={label}
        source={{ uri: data.uri }}
        onError={recover}
        style={{ width: '100%', height: '100%' }}
      />
    </Enlargeable>
  );
}

/** A stored picture, whole. A tap opens it for zooming. */
export const Picture = (props: Props) => <PictureOfFile key={props.file.id} {...props} />;
