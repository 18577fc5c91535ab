import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStrings } from '../core/i18n/catalogue';
import { type SectionName, useGo } from '../core/routes';
import { Count, radius, Row, space, Text, Touchable, useColors } from '../ui';
import { SECTION_ICONS } from './icons';
import { useMenu, useUnreadBehind } from './menus';
import { navigationStrings } from './strings';

export function TabBar({ current }: { current: SectionName }) {
  const t = useStrings(navigationStrings);
  const colors = useColors();
  const go = useGo();
  const { tabs, more } = useMenu();
  const unreadBehind = useUnreadBehind();
  const { bottom } = useSafeAreaInsets();

  return (
    <View role="navigation">
      <Row
        role="tablist"
        aria-label={t.mainMenu}
        gap="none"
        style={{
          paddingBottom: bottom,
          borderTopWidth: 1,
          borderColor: colors.line,
          backgroundColor: colors.surface,
        }}
      >
        {tabs.map((name) => {
          const selected = name === (more.includes(current) ? 'More' : current);
          const { ink, wash } = selected ? colors.tones.brand : { ink: colors.muted, wash: 'transparent' };
          const Icon = SECTION_ICONS[name];
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={selected}
              aria-label={t.withUnread(t.sections[name], unreadBehind(name))}
              onPress={() => go.section(name)}
              style={{ flex: 1, alignItems: 'center', gap: 2, paddingVertical: space.sm }}
            >
              <View
                style={{
                  paddingHorizontal: space.lg,
                  paddingVertical: space.xs,
                  borderRadius: radius.pill,
                  backgroundColor: wash,
                }}
              >
                <Icon size={22} color={ink} />
                <Count amount={unreadBehind(name)} top={0} left={32} />
              </View>
              <Text variant="tag" numberOfLines={1} maxFontSizeMultiplier={1.3} style={{ color: ink }}>
                {t.sections[name]}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </View>
  );
}
