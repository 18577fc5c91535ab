import type { Download } from '@online-classes/contract';
import DownloadIcon from 'lucide-react-native/icons/download';
import Share2 from 'lucide-react-native/icons/share-2';
import { useAccount } from '../../core/context';
import { useStrings } from '../../core/i18n/catalogue';
import { commonStrings } from '../../core/i18n/common';
import { Button, IconButton, Row, useWide } from '../../ui';
import { exportFile } from './download';

interface Props {
  label: string;
  spokenLabel?: string;
  prepare: () => Promise<Download>;
}

/** Saves a file that the server makes on request. On a phone it can be shared too. */
export function DownloadButton({ label, spokenLabel = label, prepare }: Props) {
  const t = useStrings(commonStrings);
  const account = useAccount();
  const handOver = (how: 'save' | 'share') => async () => exportFile(account, await prepare(), how);
  return (
    <Row wrap gap="none" style={{ maxWidth: '100%' }}>
      <Button
        kind="secondary"
        icon={DownloadIcon}
        label={label}
        spokenLabel={spokenLabel}
        onPress={handOver('save')}
      />
      {!useWide() && (
        <IconButton icon={Share2} label={t.shareNamed(spokenLabel)} onPress={handOver('share')} />
      )}
    </Row>
  );
}
