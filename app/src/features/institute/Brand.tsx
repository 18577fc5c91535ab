import type { SignedFile } from '@online-classes/contract';
import { clamp } from 'es-toolkit';
import { Image } from 'react-native';
import { useStrings } from '../../core/i18n/catalogue';
import { commonStrings } from '../../core/i18n/common';
import { Logo, Row, space, Text } from '../../ui';
import { useSource } from '../files/source';
import { useInstitute } from './queries';

const SIZE = 40;
const WIDEST = 4;

const aspectOf = ({ width, height }: SignedFile) => (width && height ? clamp(width / height, 1, WIDEST) : 1);

function OwnLogo({ file }: { file: SignedFile }) {
  const uri = useSource(file, true).data?.uri;
  return (
    <Image
      aria-hidden
      source={uri ? { uri } : undefined}
      resizeMode="contain"
      style={{ width: SIZE * aspectOf(file), height: SIZE, borderRadius: space.sm }}
    />
  );
}

/** The institute's name and logo, or the app's own until they are set. */
export function Brand() {
  const { appName } = useStrings(commonStrings);
  const { details, logo } = useInstitute().data ?? {};
  return (
    <Row gap="sm" wrap={!!logo && aspectOf(logo) > 2}>
      {logo ? <OwnLogo key={logo.id} file={logo} /> : <Logo size={SIZE} />}
      <Text variant="strong" numberOfLines={2}>
        {details?.name ?? appName}
      </Text>
    </Row>
  );
}
