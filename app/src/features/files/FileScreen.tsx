import { files, isStaff } from '@online-classes/contract';
import FolderDown from 'lucide-react-native/icons/folder-down';
import { useAccount, useUser } from '../../core/context';
import { useStrings } from '../../core/i18n/catalogue';
import { facts } from '../../core/i18n/format';
import { useRead } from '../../core/queries';
import { Button, LoadedScreen, Screen, useWide } from '../../ui';
import { exportFile } from './download';
import { PdfReader } from './PdfReader';
import { Picture } from './Picture';
import { Player } from './player/Player';
import { useSaved } from './saved';
import { SaveOfflineButton } from './SaveOfflineButton';
import type { ShownFile } from './source';
import { fileStrings } from './strings';
import { renewed } from './transfer';

function FilePage({ file, title }: { file: ShownFile; title: string }) {
  const t = useStrings(fileStrings);
  const account = useAccount();
  const staff = isStaff(useUser());
  const iconOnly = !useWide();
  const download = async () => exportFile(account, await renewed(account, file));
  return (
    <Screen
      title={title}
      subtitle={facts(t.kinds[file.kind], t.size(file.size))}
      status={
        <>
          {staff && (
            <Button
              kind="plain"
              icon={FolderDown}
              iconOnly={iconOnly}
              label={t.download}
              onPress={download}
            />
          )}
          <SaveOfflineButton file={file} title={title} iconOnly={iconOnly} />
        </>
      }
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
