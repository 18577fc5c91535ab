import { type Material, study } from '@online-classes/contract';
import { noop } from 'es-toolkit';
import Link from 'lucide-react-native/icons/link';
import { Linking } from 'react-native';
import { useAccount } from '../../core/context';
import { useStrings } from '../../core/i18n/catalogue';
import { facts, useFormat } from '../../core/i18n/format';
import { useGo } from '../../core/routes';
import { Badge, ListRow, Tile } from '../../ui';
import { KIND_ICONS } from '../files/icons';
import { SaveOfflineButton } from '../files/SaveOfflineButton';
import { fileStrings } from '../files/strings';
import { studyStrings } from './strings';

export function MaterialRow({ material, inChapter }: { material: Material; inChapter?: boolean }) {
  const t = useStrings(studyStrings);
  const { kinds, size } = useStrings(fileStrings);
  const format = useFormat();
  const go = useGo();
  const { write } = useAccount();
  const { id, title, file, url, isNew } = material;

  function open() {
    if (file) go.to('File', { id: file.id, title });
    if (url) void Linking.openURL(url);
    // With no network the badge merely stays.
    if (isNew) write(study.markViewed, { params: { id } }).catch(noop);
  }

  return (
    <ListRow
      leading={
        file ? (
          <Tile icon={KIND_ICONS[file.kind]} tone={file.kind === 'video' ? 'brand' : 'accent'} />
        ) : (
          <Tile icon={Link} tone="warning" />
        )
      }
      title={title}
      caption={facts(
        file ? kinds[file.kind] : t.link,
        file && size(file.size),
        inChapter ? format.day(material.updatedAt) : material.chapterTitle,
      )}
      badge={isNew && <Badge tone="brand" label={t.isNew} />}
      trailing={file && <SaveOfflineButton iconOnly file={file} title={title} />}
      onPress={open}
    />
  );
}
