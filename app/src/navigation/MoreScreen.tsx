import { useStrings } from '../core/i18n/catalogue';
import { useGo } from '../core/routes';
import { Badge, List, ListRow, Screen, Tile } from '../ui';
import { SECTION_ICONS } from './icons';
import { useMenu, useUnreadBehind } from './menus';
import { navigationStrings } from './strings';

export function MoreScreen() {
  const { sections, unread } = useStrings(navigationStrings);
  const go = useGo();
  const unreadBehind = useUnreadBehind();
  return (
    <Screen title={sections.More}>
      <List>
        {useMenu().more.map((name) => (
          <ListRow
            key={name}
            leading={<Tile icon={SECTION_ICONS[name]} />}
            title={sections[name]}
            badge={unreadBehind(name) > 0 && <Badge tone="brand" label={unread(unreadBehind(name))} />}
            onPress={() => go.section(name)}
          />
        ))}
      </List>
    </Screen>
  );
}
