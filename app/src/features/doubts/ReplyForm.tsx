import { DoubtText, MAX_DOUBT_PHOTOS } from '@online-classes/contract';
import Send from 'lucide-react-native/icons/send';
import { type ReactNode, useState } from 'react';
import { useAccount } from '../../core/context';
import { useStrings } from '../../core/i18n/catalogue';
import { Button, Card, Row } from '../../ui';
import { type Draft, DraftKeeper, FormFailure, TextField, useForm } from '../../ui/form';
import { FilePicker } from '../files/FilePicker';
import { laneOf, queuedReplies } from './queue';
import { doubtStrings } from './strings';
import type { ReplyPhotos } from './useReplyPhotos';

interface Props {
  doubtId: string;
  label: string;
  draft: Draft<{ text: string }>;
  photos: ReplyPhotos;
  /** Buttons beside Send. */
  children: ReactNode;
}

export function ReplyForm({ doubtId, label, draft, photos: { files, setFiles }, children }: Props) {
  const t = useStrings(doubtStrings);
  const { outbox } = useAccount();
  const [preparing, setPreparing] = useState(false);

  const form = useForm({
    schema: DoubtText,
    initial: draft.restored ?? { text: '' },
    async onSubmit({ text }): Promise<void> {
      if (!text && files.length === 0) return form.fields.setError('text', { message: t.replyNeeded });
      await outbox.addWithFiles(queuedReplies, laneOf(doubtId), { doubtId, text }, files);
      setFiles([]);
      form.fields.setValue('text', '');
      draft.discard();
    },
  });

  return (
    <Card>
      <DraftKeeper form={form} draft={draft} worthKeeping={({ text }) => text !== ''} />
      <TextField form={form} name="text" label={label} multiline />
      <FilePicker
        purpose="doubtReply"
        takesPaste
        max={MAX_DOUBT_PHOTOS}
        files={files}
        setFiles={setFiles}
        onPreparing={setPreparing}
      />
      <FormFailure form={form} />
      <Row wrap justify="end" gap="sm">
        {children}
        <Button icon={Send} label={t.send} disabled={preparing} onPress={form.submit} />
      </Row>
    </Card>
  );
}
