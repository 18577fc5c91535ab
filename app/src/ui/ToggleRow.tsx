import { View } from 'react-native';
import { ListRow } from './List';
import { radius, space, useColors } from './theme';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  on: boolean;
  busy: boolean;
  onPress: () => void;
}

/** A row of a list, for a setting that applies at once. The whole row is the target. */
export function ToggleRow({ label, on, busy, onPress }: Props) {
  const colors = useColors();
  return (
    <Touchable role="switch" aria-label={label} aria-checked={on} aria-busy={busy} onPress={onPress}>
      <ListRow
        title={label}
        trailing={
          <View
            style={{
              width: 48,
              padding: space.xs,
              alignItems: busy ? 'center' : on ? 'flex-end' : 'flex-start',
              borderRadius: radius.pill,
              backgroundColor: on ? colors.action : colors.outline,
            }}
          >
            <View
              style={{ width: 20, height: 20, borderRadius: radius.pill, backgroundColor: colors.surface }}
            />
          </View>
        }
      />
    </Touchable>
  );
}
