import { type ImportedPaper, type InputOf, MAX_PASTED_LENGTH, papers } from '@online-classes/contract';
import { chunk } from 'es-toolkit';
import FileUp from 'lucide-react-native/icons/file-up';
import { useState } from 'react';
import { useAccount } from '../../../core/context';
import { useStrings } from '../../../core/i18n/catalogue';
import { useErrorText } from '../../../core/i18n/errors';
import { Button, Dialog, Divider, InParts, Input, Notice, Text } from '../../../ui';
import { Field, useDiscardQuestion } from '../../../ui/form';
import { DownloadButton } from '../../files/DownloadButton';
import { useImportPicker } from '../../files/useImportPicker';
import { importStrings } from './importStrings';

interface Props {
  /** How many more questions the test can take. */
  room: number;
  onRead: (paper: ImportedPaper) => void;
  onUsePdf: () => void;
  onClose: () => void;
}

export function ImportDialog({ room, onRead, onUsePdf, onClose }: Props) {
  const t = useStrings(importStrings);
  const errorText = useErrorText();
  const { call } = useAccount();
  const pick = useImportPicker(['docx', 'xlsx', 'csv', 'text']);
  const [text, setText] = useState('');
  const [failure, setFailure] = useState<string>();
  const [tooLong, setTooLong] = useState<ImportedPaper>();
  const { leave, question } = useDiscardQuestion(text.trim() !== '', onClose);

  async function read(source: Promise<InputOf<typeof papers.read>['body'] | undefined>) {
    setFailure(undefined);
    try {
      const body = await source;
      const paper = body && (await call(papers.read, { body }));
      if (paper) (paper.questions.length > room ? setTooLong : onRead)(paper);
    } catch (error) {
      setFailure(errorText(error));
    }
  }

  if (tooLong)
    return (
      <Dialog title={t.import} onClose={onClose}>
        <Notice tone="warning" text={t.tooMany(tooLong.questions.length, room)} />
        <InParts items={room > 0 ? [...chunk(tooLong.questions, room).entries()] : []}>
          {([index, questions]) => (
            <Button
              key={index}
              kind="secondary"
              label={t.takePart(index * room + 1, index * room + questions.length)}
              onPress={() => onRead({ ...tooLong, questions })}
            />
          )}
        </InParts>
      </Dialog>
    );

  return (
    <Dialog title={t.import} onClose={leave} actions={question}>
      {failure ? <Notice tone="danger" text={failure} /> : null}
      <Text>{t.fileHint}</Text>
      <Button
        icon={FileUp}
        label={t.chooseFile}
        onPress={() => read(pick().then((file) => file && { fileId: file.id }))}
      />
      <Field label={t.paste}>
        <Input
          aria-label={t.paste}
          placeholder={t.pasteExample}
          multiline
          maxLength={MAX_PASTED_LENGTH + 1}
          value={text}
          onChangeText={setText}
          style={{ maxHeight: 200 }}
        />
      </Field>
      <Button
        kind="secondary"
        label={t.readPasted}
        disabled={text.trim() === ''}
        onPress={() => read(Promise.resolve({ text }))}
      />
      <Divider />
      <DownloadButton label={t.template} prepare={() => call(papers.template)} />
      <Button kind="quiet" label={t.usePdf} onPress={onUsePdf} />
    </Dialog>
  );
}
