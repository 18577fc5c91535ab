import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Row, Stack } from './Layout';
import { Text } from './Text';
import { space, TOUCH_TARGET, useColors } from './theme';
import { Touchable } from './Touchable';

const MARKS = { checkbox: { on: SquareCheck, off: Square }, radio: { on: CircleCheck, off: Circle } };

interface TickProps {
  role: keyof typeof MARKS;
  label: string;
  hideLabel?: boolean;
  hint?: string;
  checked: boolean;
  disabled?: boolean;
  onPress: () => void;
}

export function Tick({ label, hideLabel, hint, checked, ...touchable }: TickProps) {
  const colors = useColors();
  const Mark = MARKS[touchable.role][checked ? 'on' : 'off'];
  return (
    <Touchable aria-checked={checked} aria-label={hideLabel ? label : undefined} {...touchable}>
      <Row
        justify="centre"
        style={{ minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, paddingVertical: space.xs }}
      >
        <Mark size={26} color={checked ? colors.action : colors.outline} />
        {!hideLabel && (
          <Stack grow gap="none">
            <Text>{label}</Text>
            {hint ? <Text variant="caption">{hint}</Text> : null}
          </Stack>
        )}
      </Row>
    </Touchable>
  );
}
