import { files } from '@online-classes/contract';
import { useStrings } from '../../core/i18n/catalogue';
import { facts } from '../../core/i18n/format';
import { useRead } from '../../core/queries';
import { LoadedScreen, Screen, useWide } from '../../ui';
import { PdfReader } from './PdfReader';
import { Picture } from './Picture';
import { Player } from './player/Player';
import { useSaved } from './saved';
import { SaveOfflineButton } from './SaveOfflineButton';
import type { ShownFile } from './source';
import { fileStrings } from './strings';

/** A whole screen for one file. */
export function FilePage({ file, title }: { file: ShownFile; title: string }) {
  const t = useStrings(fileStrings);
  return (
    <Screen
      title={title}
      subtitle={facts(t.kinds[file.kind], t.size(file.size))}
      status={<SaveOfflineButton file={file} title={title} iconOnly={!useWide()} />}
      fill={file.kind === 'pdf'}
    >
      {file.kind === 'pdf' && <PdfReader key={file.id} file={file} title={title} />}
      {file.kind === 'video' && <Player file={file} title={title} />}
      {file.kind === 'image' && <Picture file={file} label={title} />}
    </Screen>
  );
}

export function FileScreen({ id, title }: { id: string; title?: string }) {
  const t = useStrings(fileStrings);
  const saved = useSaved(id);
  const { data, error, refetch } = useRead(files.get, { params: { id } }, { enabled: !saved, gcTime: 0 });
  const shown = saved ?? (data && { file: data, title: title ?? data.name });
  return (
    <LoadedScreen title={t.file} reading={{ data: shown, error, refetch }}>
      {(item) => <FilePage {...item} />}
    </LoadedScreen>
  );
}
