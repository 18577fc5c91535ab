import Clock from 'lucide-react-native/icons/clock';
import { useStore } from 'zustand';
import { useAccount } from '../../core/context';
import { useStrings } from '../../core/i18n/catalogue';
import type { OutboxEntry, QueuedFile } from '../../core/outbox';
import { Badge, Progress, RefusedNotice, Row } from '../../ui';
import { useSource } from './source';
import { fileStrings } from './strings';
import { LocalThumbnail } from './Thumbnails';

const QueuedThumbnail = ({ file }: { file: QueuedFile }) => (
  <LocalThumbnail file={file} uri={useSource(file).data?.uri} />
);

export function QueuedFiles({ entry: { files = [] } }: { entry: OutboxEntry }) {
  if (files.length === 0) return null;
  return (
    <Row wrap gap="sm">
      {files.map((file) => (
        <QueuedThumbnail key={file.id} file={file} />
      ))}
    </Row>
  );
}

/** Where a queued write stands: waiting, uploading, or refused. `lead` says what was not sent. */
export function QueuedStatus({ entry, lead }: { entry: OutboxEntry; lead: string }) {
  const t = useStrings(fileStrings);
  const { files = [] } = entry;
  const share = useStore(useAccount().progress, (all) =>
    files.flatMap(({ id }, done) => (all[id] === undefined ? [] : (done + all[id]) / files.length)).at(0),
  );
  if (entry.refusal) return <RefusedNotice entries={[entry]} lead={lead} />;
  if (share !== undefined) return <Progress label={t.uploading} share={share} />;
  return (
    <Row>
      <Badge tone="warning" icon={Clock} label={t.waiting} />
    </Row>
  );
}
