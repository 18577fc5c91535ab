import { View } from 'react-native';
import { Row, Stack } from './Layout';
import { Text } from './Text';
import { radius, useColors } from './theme';

/** `share` runs from 0 to 1. */
export function Progress({ label, share }: { label: string; share: number }) {
  const { ink, wash } = useColors().tones.accent;
  const percent = Math.floor(share * 100);
  const bar = { height: 6, borderRadius: radius.pill };
  return (
    <Stack
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      gap="xs"
    >
      <Row justify="between" gap="xs">
        <Text variant="caption">{label}</Text>
        <Text variant="label">{percent}%</Text>
      </Row>
      <View style={[bar, { backgroundColor: wash }]}>
        <View style={[bar, { width: `${percent}%`, backgroundColor: ink }]} />
      </View>
    </Stack>
  );
}
