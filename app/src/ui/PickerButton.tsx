import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useStrings } from '../core/i18n/catalogue';
import { commonStrings } from '../core/i18n/common';
import { Text } from './Text';
import { space, useColors } from './theme';
import { Touchable } from './Touchable';
import { useInputStyle } from './inputStyle';

interface Props {
  label: string;
  text: string;
  invalid?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

/** Looks like a field, shows what is chosen, and opens the means to choose. */
export function PickerButton({ label, text, invalid, ...touchable }: Props) {
  const t = useStrings(commonStrings);
  return (
    <Touchable
      aria-label={`${label}: ${text || t.choose}`}
      style={[useInputStyle(invalid), { flexDirection: 'row', alignItems: 'center', gap: space.sm }]}
      {...touchable}
    >
      <Text muted={!text} numberOfLines={2} style={{ flex: 1 }}>
        {text || t.choose}
      </Text>
      <ChevronDown size={20} color={useColors().muted} />
    </Touchable>
  );
}
