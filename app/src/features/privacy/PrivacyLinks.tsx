import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserX from 'lucide-react-native/icons/user-x';
import { useStrings } from '../../core/i18n/catalogue';
import { useFormat } from '../../core/i18n/format';
import { useGo } from '../../core/routes';
import { List, ListRow, Tile } from '../../ui';
import { useOwnPrivacy } from './queries';
import { privacyStrings } from './strings';

export function PrivacyLinks() {
  const t = useStrings(privacyStrings);
  const format = useFormat();
  const go = useGo();
  const dueAt = useOwnPrivacy().data?.deletionDueAt;
  return (
    <List>
      <ListRow
        leading={<Tile icon={ShieldCheck} />}
        title={t.title}
        caption={t.summary}
        onPress={() => go.to('Privacy')}
      />
      <ListRow
        leading={<Tile icon={UserX} tone={dueAt ? 'danger' : 'neutral'} />}
        title={t.requestDeletion}
        caption={dueAt ? t.dueBy(format.date(dueAt)) : t.deletionSummary}
        onPress={() => go.to('Deletion')}
      />
    </List>
  );
}
