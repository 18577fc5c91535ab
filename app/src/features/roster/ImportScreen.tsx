import { EVERYTHING, roster, type RosterPreview } from '@online-classes/contract';
import FileUp from 'lucide-react-native/icons/file-up';
import { useState } from 'react';
import { useAccount } from '../../core/context';
import { useStrings } from '../../core/i18n/catalogue';
import { useErrorText } from '../../core/i18n/errors';
import { Button, Card, Notice, Progress, Row, Screen, Text } from '../../ui';
import type { Named } from '../../ui/form';
import { CoursePicker } from '../batches/CoursePicker';
import { DownloadButton } from '../files/DownloadButton';
import { useImportPicker } from '../files/useImportPicker';
import { Preview, Problems } from './Preview';
import { rosterStrings } from './strings';

interface Stage {
  preview?: RosterPreview;
  share?: number;
  failure?: string;
  /** The preview of the import that has just ended, whose refused rows are still to be seen to. */
  imported?: RosterPreview;
}

export function ImportScreen() {
  const t = useStrings(rosterStrings);
  const errorText = useErrorText();
  const { call, refresh } = useAccount();
  const pickFile = useImportPicker(['csv', 'xlsx', 'text']);
  const [file, setFile] = useState<Named>();
  const [course, setCourse] = useState<Named>();
  const [stage, setStage] = useState<Stage>({});
  const { preview, share, failure, imported } = stage;

  async function look(at: Named | undefined, inCourse: Named | undefined) {
    setCourse(inCourse);
    if (!at) return;
    setFile(at);
    setStage({});
    setStage({ preview: await call(roster.preview, { body: { fileId: at.id, courseId: inCourse?.id } }) });
  }

  // Each part is whole or absent, so after a failure the same button carries on.
  async function importAll(fileId: string) {
    for (let progress = { done: 0, total: 1 }; progress.done < progress.total;) {
      setStage({ share: progress.done / progress.total });
      progress = await call(roster.importPart, {
        body: { fileId, courseId: course?.id, from: progress.done },
      });
    }
    setStage({ share: 1, imported: preview });
    await refresh(EVERYTHING);
  }

  const showingFailure = (work: Promise<void>, kept?: RosterPreview) =>
    work.catch((error: unknown) => setStage({ preview: kept, failure: errorText(error) }));
  const start = file && preview && preview.rows.length > 0 && (
    <Button
      label={t.start(preview.rows.length)}
      onPress={() => showingFailure(importAll(file.id), preview)}
    />
  );

  return (
    <Screen title={t.title} actions={start}>
      <Card gap="lg">
        <Text muted>{t.lead}</Text>
        <Row wrap>
          <Button
            kind={file ? 'secondary' : 'primary'}
            icon={FileUp}
            label={t.choose}
            onPress={() => showingFailure(pickFile().then((picked) => look(picked, course)))}
          />
          {file && <Text variant="strong">{file.name}</Text>}
        </Row>
        <CoursePicker
          label={t.course}
          hint={t.courseHint}
          chosen={course}
          onChange={(picked) => void showingFailure(look(file, picked))}
        />
      </Card>
      {failure && <Notice tone="danger" text={failure} />}
      {share !== undefined &&
        (share < 1 ? (
          <Progress label={t.importing} share={share} />
        ) : (
          <Notice tone="success" text={t.finished} />
        ))}
      {imported && imported.refused > 0 && (
        <>
          <Notice tone="warning" text={t.leftOut(imported.refused)} />
          <Problems problems={imported.problems} />
        </>
      )}
      {preview && <Preview preview={preview} />}
      <Row wrap gap="sm">
        <DownloadButton label={t.slips} prepare={() => call(roster.slips)} />
        <DownloadButton label={t.export} prepare={() => call(roster.sheet)} />
      </Row>
    </Screen>
  );
}
