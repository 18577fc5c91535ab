import { Row } from './Layout';
import { Text } from './Text';
import { radius, space, TOUCH_TARGET, useColors } from './theme';
import { Touchable } from './Touchable';
import { useArrowKeys } from './useArrowKeys';

interface Props<Value extends string> {
  label: string;
  /** Each choice's label, by its value. */
  choices: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => void;
}

/** One of a few choices, all in view. */
export function Chips<Value extends string>({ label, choices, value, onChange }: Props<Value>) {
  const colors = useColors();
  const arrowKeys = useArrowKeys();
  return (
    <Row role="radiogroup" aria-label={label} wrap gap="sm" style={{ maxWidth: '100%' }}>
      {(Object.keys(choices) as Value[]).map((choice, index) => {
        const chosen = choice === value;
        return (
          <Touchable
            key={choice}
            role="radio"
            {...arrowKeys(index)}
            aria-checked={chosen}
            onPress={() => onChange(choice)}
            style={{
              justifyContent: 'center',
              minHeight: TOUCH_TARGET,
              minWidth: TOUCH_TARGET,
              alignItems: 'center',
              paddingHorizontal: space.md,
              borderRadius: radius.pill,
              backgroundColor: chosen ? colors.text : colors.sunken,
            }}
          >
            <Text variant="label" style={chosen && { color: colors.surface }}>
              {choices[choice]}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}
