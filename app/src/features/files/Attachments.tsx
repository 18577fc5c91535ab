import { partition } from 'es-toolkit';
import { useStrings } from '../../core/i18n/catalogue';
import { facts } from '../../core/i18n/format';
import { useGo } from '../../core/routes';
import { List, ListRow, Row, Tile } from '../../ui';
import { KIND_ICONS } from './icons';
import { Picture } from './Picture';
import type { ShownFile } from './source';
import { fileStrings } from './strings';

/** The photos and PDFs of a message or a piece of work. */
export function Attachments({ files, maxHeight }: { files: ShownFile[]; maxHeight?: number }) {
  const t = useStrings(fileStrings);
  const go = useGo();
  const [photos, documents] = partition(files, ({ kind }) => kind === 'image');
  return (
    <>
      {photos.length > 0 && (
        <Row wrap gap="sm">
          {photos.map((file, index) => (
            <Picture
              key={file.id}
              file={file}
              label={t.photoOf(index + 1, photos.length)}
              maxHeight={maxHeight}
            />
          ))}
        </Row>
      )}
      {documents.length > 0 && (
        <List>
          {documents.map(({ id, name, kind, size }) => (
            <ListRow
              key={id}
              leading={<Tile icon={KIND_ICONS[kind]} />}
              title={name}
              caption={facts(t.kinds[kind], t.size(size))}
              onPress={() => go.to('File', { id })}
            />
          ))}
        </List>
      )}
    </>
  );
}
