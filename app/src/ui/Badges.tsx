import type { LucideIcon } from 'lucide-react-native';
import { useWindowDimensions, View } from 'react-native';
import { Card, Row } from './Layout';
import { Text } from './Text';
import { radius, space, type Tone, useColors } from './theme';

export function Badge({
  label,
  tone = 'neutral',
  icon: Icon,
}: {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}) {
  const { ink, wash } = useColors().tones[tone];
  return (
    <Row
      gap="xs"
      style={{
        maxWidth: '100%',
        paddingHorizontal: 10,
        paddingVertical: space.xs,
        borderRadius: radius.pill,
        backgroundColor: wash,
      }}
    >
      {Icon && <Icon size={14} color={ink} />}
      <Text variant="tag" tone={tone}>
        {label}
      </Text>
    </Row>
  );
}

/** A number on the corner of an icon. The label of what it sits on must say it too. */
export function Count({ amount, ...place }: { amount: number; top: number; left: number }) {
  const { action, onAction } = useColors();
  if (amount === 0) return null;
  return (
    <View
      aria-hidden
      style={{
        position: 'absolute',
        ...place,
        paddingHorizontal: 5,
        borderRadius: radius.pill,
        backgroundColor: action,
        pointerEvents: 'none',
      }}
    >
      <Text variant="tag" allowFontScaling={false} style={{ color: onAction }}>
        {amount > 9 ? '9+' : amount}
      </Text>
    </View>
  );
}

const centredSquare = (size: number) =>
  ({ width: size, height: size, alignItems: 'center', justifyContent: 'center' }) as const;

/** An icon on a small kite, to lead a row. */
export function Tile({ icon: Icon, tone = 'accent' }: { icon: LucideIcon; tone?: Tone }) {
  const { ink, wash } = useColors().tones[tone];
  return (
    <View aria-hidden style={centredSquare(48)}>
      <View
        style={{
          position: 'absolute',
          width: 40,
          height: 40,
          borderRadius: 12,
          backgroundColor: wash,
          transform: [{ rotate: '45deg' }],
        }}
      />
      <View>
        <Icon size={20} color={ink} />
      </View>
    </View>
  );
}

const AVATAR_TONES: Tone[] = ['accent', 'brand', 'warning', 'success'];

export function Avatar({ name }: { name: string }) {
  const tone = AVATAR_TONES[name.length % AVATAR_TONES.length] ?? 'accent';
  const { wash } = useColors().tones[tone];
  const initials = name.split(/\s+/, 2).map(([first]) => first);
  return (
    <View aria-hidden style={[centredSquare(40), { borderRadius: radius.pill, backgroundColor: wash }]}>
      <Text variant="label" tone={tone} allowFontScaling={false}>
        {initials.join('').toUpperCase()}
      </Text>
    </View>
  );
}

interface StatProps {
  label: string;
  value: string;
  tone?: Tone;
  /** For a long value, such as an amount of money. */
  roomy?: boolean;
}

export const Stat = ({ label, value, tone, roomy }: StatProps) => (
  <Card
    accessible
    role="group"
    aria-label={`${label}: ${value}`}
    centred
    tone={tone}
    gap="none"
    padding="sm"
    style={{
      flexGrow: 1,
      flexShrink: 1,
      flexBasis: (roomy ? 150 : 88) * useWindowDimensions().fontScale,
      // A browser does not report enlarged text. With these two, it keeps the card as wide as its longest word.
      minWidth: 'auto',
      overflow: 'visible',
      paddingVertical: space.lg,
    }}
  >
    <Text variant="title" tone={tone}>
      {value}
    </Text>
    <Text variant="caption" tone={tone} centred style={{ maxWidth: '100%' }}>
      {label}
    </Text>
  </Card>
);

/** One line of a description, led by its icon. */
export const Fact = ({ icon: Icon, text }: { icon: LucideIcon; text: string }) => (
  <Row>
    <View>
      <Icon size={20} color={useColors().tones.accent.ink} />
    </View>
    <Text>{text}</Text>
  </Row>
);
