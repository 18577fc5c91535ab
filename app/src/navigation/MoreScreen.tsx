import { useStrings } from '../core/i18n/catalogue';
import { useGo } from '../core/routes';
import { List, ListRow, Screen, Tile } from '../ui';
import { SECTION_ICONS } from './icons';
import { useMenu } from './menus';
import { navigationStrings } from './strings';

export function MoreScreen() {
  const { sections } = useStrings(navigationStrings);
  const go = useGo();
  return (
    <Screen title={sections.More}>
      <List>
        {useMenu().more.map((name) => (
          <ListRow
            key={name}
            leading={<Tile icon={SECTION_ICONS[name]} />}
            title={sections[name]}
            onPress={() => go.section(name)}
          />
        ))}
      </List>
    </Screen>
  );
}
