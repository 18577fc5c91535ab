import Trash from 'lucide-react-native/icons/trash';
import { useStrings } from '../../core/i18n/catalogue';
import { facts } from '../../core/i18n/format';
import { useGo } from '../../core/routes';
import { IconButton, List, ListRow, Tile } from '../../ui';
import { KIND_ICONS } from './icons';
import type { SavedFile } from './saved';
import { useRemoveSaved } from './SaveOfflineButton';
import { fileStrings } from './strings';

export function SavedList({ saved }: { saved: SavedFile[] }) {
  const t = useStrings(fileStrings);
  const go = useGo();
  const remove = useRemoveSaved();
  return (
    <List>
      {saved.map(({ file, title, opens }) => (
        <ListRow
          key={file.id}
          leading={<Tile icon={KIND_ICONS[file.kind]} tone="success" />}
          title={title}
          caption={facts(t.kinds[file.kind], t.size(file.size))}
          trailing={
            <IconButton icon={Trash} label={t.removeSaved(title)} onPress={() => remove({ file, title })} />
          }
          onPress={() => (opens ? go.to(...opens) : go.to('File', { id: file.id }))}
        />
      ))}
    </List>
  );
}
