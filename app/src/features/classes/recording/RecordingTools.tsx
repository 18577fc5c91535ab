import { classes, type LiveClass } from '@online-classes/contract';
import Upload from 'lucide-react-native/icons/upload';
import { useAccount } from '../../../core/context';
import { useStrings } from '../../../core/i18n/catalogue';
import type { LocalFile } from '../../../fileCapabilities';
import { Button, Row, Stack, useFeedback } from '../../../ui';
import { PickingProblems } from '../../files/AddFiles';
import { UploadRows } from '../../files/UploadRows';
import { usePicking } from '../../files/usePicking';
import { useUploads } from '../../files/useUploads';
import { recordingStrings } from './strings';

/** What staff can do about the recording of a class that is over. */
export function RecordingTools({ liveClass: { id, status, recording } }: { liveClass: LiveClass }) {
  const t = useStrings(recordingStrings);
  const { write } = useAccount();
  const { confirm } = useFeedback();
  const uploads = useUploads('recording');
  const recorded = status === 'recorded';
  const set = (fileId: string | null) => write(classes.setRecording, { params: { id }, body: { fileId } });

  async function upload(files: LocalFile[]) {
    if (!recorded || (await confirm({ ...t.replaceQuestion, destructive: true })))
      uploads.add(files, (file) => set(file.id));
  }
  async function remove() {
    if (await confirm({ ...t.removeQuestion, destructive: true })) await set(null);
  }
  const picking = usePicking({ purpose: 'recording', room: 1, onPicked: (files) => void upload(files) });

  return (
    <Stack>
      <Row wrap gap="sm">
        {recording === 'failed' && (
          <Button label={t.retry} onPress={() => write(classes.retryRecording, { params: { id } })} />
        )}
        <Button
          kind="secondary"
          icon={Upload}
          label={recorded ? t.replace : t.upload}
          disabled={uploads.unfinished.length > 0}
          onPress={picking.documents}
        />
        {recorded && <Button kind="danger" label={t.remove} onPress={remove} />}
      </Row>
      <PickingProblems picking={picking} />
      <UploadRows uploads={uploads} />
    </Stack>
  );
}
