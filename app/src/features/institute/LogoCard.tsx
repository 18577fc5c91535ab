import { institute } from '@online-classes/contract';
import { useAccount } from '../../core/context';
import { useStrings } from '../../core/i18n/catalogue';
import { Button, Card, Row, Text } from '../../ui';
import { PickingProblems } from '../files/AddFiles';
import { UploadRows } from '../files/UploadRows';
import { usePicking } from '../files/usePicking';
import { useUploads } from '../files/useUploads';
import { Brand } from './Brand';
import { useInstitute } from './queries';
import { instituteStrings } from './strings';

export function LogoCard() {
  const t = useStrings(instituteStrings);
  const { write } = useAccount();
  const uploads = useUploads('logo');
  const setLogo = (fileId: string | null) => write(institute.setLogo, { body: { fileId } });
  const picking = usePicking({
    purpose: 'logo',
    room: 1,
    onPicked: (files) => uploads.add(files, ({ id }) => setLogo(id)),
  });
  return (
    <Card>
      <Brand />
      <Text variant="caption">{t.logoHint}</Text>
      <Row wrap gap="sm">
        <Button kind="secondary" label={t.chooseLogo} onPress={picking.gallery} />
        {useInstitute().data?.logo && (
          <Button kind="quiet" label={t.removeLogo} onPress={() => setLogo(null)} />
        )}
      </Row>
      <PickingProblems picking={picking} />
      <UploadRows uploads={uploads} />
    </Card>
  );
}
