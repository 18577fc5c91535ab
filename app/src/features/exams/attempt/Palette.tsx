import Check from 'lucide-react-native/icons/check';
import { memo } from 'react';
import { View } from 'react-native';
import { useStrings } from '../../../core/i18n/catalogue';
import { radius, Row, Text, TOUCH_TARGET, Touchable, useColors } from '../../../ui';
import { attemptStrings } from './strings';

interface ItemProps {
  index: number;
  answered: boolean;
  current: boolean;
  onPick: (index: number) => void;
}

// Memoised, so that moving on in a paper of 180 redraws two of these and not all.
const Item = memo(function Item({ index, answered, current, onPick }: ItemProps) {
  const t = useStrings(attemptStrings);
  const { tones, sunken, text } = useColors();
  return (
    <Touchable
      aria-label={t.paletteItem(index + 1, answered)}
      aria-current={current}
      onPress={() => onPick(index)}
      style={{
        minWidth: TOUCH_TARGET,
        minHeight: TOUCH_TARGET,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.field,
        borderWidth: 2,
        borderColor: current ? text : 'transparent',
        backgroundColor: answered ? tones.success.wash : sunken,
      }}
    >
      <Text variant="strong" tone={answered ? 'success' : undefined}>
        {index + 1}
      </Text>
      {answered && (
        <View style={{ position: 'absolute', top: 2, right: 2 }}>
          <Check size={12} strokeWidth={3.5} color={tones.success.ink} />
        </View>
      )}
    </Touchable>
  );
});

export function Palette({
  answered,
  position,
  onPick,
}: {
  answered: boolean[];
  position: number;
  onPick: (index: number) => void;
}) {
  const t = useStrings(attemptStrings);
  return (
    <>
      <Text variant="label">{t.answered(answered.filter(Boolean).length, answered.length)}</Text>
      <Row wrap gap="sm">
        {answered.map((done, index) => (
          <Item key={index} index={index} answered={done} current={index === position} onPick={onPick} />
        ))}
      </Row>
    </>
  );
}
