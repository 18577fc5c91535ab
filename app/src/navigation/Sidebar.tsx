import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import CircleUser from 'lucide-react-native/icons/circle-user';
import { type ComponentRef, useRef } from 'react';
import { type LayoutChangeEvent, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStrings } from '../core/i18n/catalogue';
import { commonStrings } from '../core/i18n/common';
import { useGo } from '../core/routes';
import { Brand } from '../features/institute/Brand';
import { useUnreadCount } from '../features/notifications/queries';
import {
  Badge,
  Divider,
  radius,
  Row,
  space,
  Stack,
  Text,
  TOUCH_TARGET,
  Touchable,
  type TouchableProps,
  useColors,
} from '../ui';
import { SECTION_ICONS } from './icons';
import { useMenu, useUnreadBehind } from './menus';
import { navigationStrings } from './strings';

/** The admin's long menu gives up some of each row's height, so that it fits a laptop's screen. */
const LEAST_ROW_HEIGHT = 32;

function Item({
  icon: Icon,
  label,
  selected,
  count = 0,
  ...touchable
}: { icon: LucideIcon; label: string; selected: boolean; count?: number } & TouchableProps) {
  const colors = useColors();
  const { ink, wash } = selected ? colors.tones.brand : { ink: colors.muted, wash: 'transparent' };
  return (
    <Touchable style={{ minHeight: 40 }} {...touchable}>
      <Row
        style={{
          flexGrow: 1,
          paddingHorizontal: space.lg,
          borderRadius: radius.pill,
          backgroundColor: wash,
        }}
      >
        <Icon size={22} color={ink} />
        <Text variant="strong" style={{ flex: 1, color: ink }}>
          {label}
        </Text>
        {count > 0 && <Badge tone="brand" label={String(count)} />}
      </Row>
    </Touchable>
  );
}

export function Sidebar({ current }: { current: string }) {
  const t = useStrings(navigationStrings);
  const common = useStrings(commonStrings);
  const go = useGo();
  const unread = useUnreadCount();
  const unreadBehind = useUnreadBehind();
  const { all } = useMenu();
  const { top, bottom, left } = useSafeAreaInsets();
  const list = useRef<ComponentRef<typeof ScrollView>>(null);

  // Where the menu still does not fit, a reload would hide where they are.
  function showCurrent({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const halfPastIt = (all.findIndex((name) => name === current) + 1.5) * LEAST_ROW_HEIGHT;
    list.current?.scrollTo({ y: Math.max(0, halfPastIt - layout.height), animated: false });
  }

  return (
    <Stack
      role="navigation"
      gap="none"
      padding="md"
      style={{
        width: 248 + left,
        paddingTop: space.md + top,
        paddingBottom: space.md + bottom,
        paddingLeft: space.md + left,
        backgroundColor: useColors().surface,
      }}
    >
      <Stack padding="sm" style={{ marginBottom: space.sm }}>
        <Brand />
      </Stack>
      <ScrollView ref={list} onLayout={showCurrent} contentContainerStyle={{ flexGrow: 1 }}>
        <Stack role="tablist" aria-label={t.mainMenu} gap="none" style={{ flexGrow: 1 }}>
          {all.map((name) => (
            <Item
              key={name}
              role="tab"
              aria-selected={name === current}
              icon={SECTION_ICONS[name]}
              label={t.sections[name]}
              aria-label={t.withUnread(t.sections[name], unreadBehind(name))}
              count={unreadBehind(name)}
              selected={name === current}
              onPress={() => go.section(name)}
              style={{ flexGrow: 1, minHeight: LEAST_ROW_HEIGHT, maxHeight: TOUCH_TARGET }}
            />
          ))}
        </Stack>
      </ScrollView>
      <Divider />
      <Item
        icon={Bell}
        label={common.notifications}
        aria-label={common.unread(unread)}
        count={unread}
        selected={current === 'Notifications'}
        onPress={() => go.to('Notifications')}
      />
      <Item
        icon={CircleUser}
        label={common.profile}
        selected={current === 'Profile'}
        onPress={() => go.to('Profile')}
      />
    </Stack>
  );
}
