import { sumBy } from 'es-toolkit';
import Trash from 'lucide-react-native/icons/trash';
import { useStrings } from '../../core/i18n/catalogue';
import { facts } from '../../core/i18n/format';
import { useGo } from '../../core/routes';
import { EmptyState, IconButton, List, ListRow, Screen, Tile } from '../../ui';
import { type SavedFile, useAllSaved } from './saved';
import { useRemoveSaved } from './SaveOfflineButton';
import { fileStrings } from './strings';
import { KIND_ICONS } from './Thumbnails';

export const totalSize = (saved: SavedFile[]) => sumBy(saved, ({ file }) => file.size);

export function SavedScreen() {
  const t = useStrings(fileStrings);
  const go = useGo();
  const remove = useRemoveSaved();
  const saved = useAllSaved();
  return (
    <Screen title={t.savedTitle} subtitle={t.savedTotal(saved.length, totalSize(saved))} width="form">
      {saved.length === 0 ? (
        <EmptyState title={t.nothingSaved} detail={t.nothingSavedDetail} />
      ) : (
        <List>
          {saved.map(({ file, title }) => (
            <ListRow
              key={file.id}
              leading={<Tile icon={KIND_ICONS[file.kind]} />}
              title={title}
              caption={facts(t.kinds[file.kind], t.size(file.size))}
              trailing={
                <IconButton
                  icon={Trash}
                  label={t.removeSaved(title)}
                  onPress={() => remove({ file, title })}
                />
              }
              onPress={() => go.to('File', { id: file.id })}
            />
          ))}
        </List>
      )}
    </Screen>
  );
}
