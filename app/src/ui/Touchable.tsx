import { useRef } from 'react';
import { Pressable, type PressableProps, type ViewProps } from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: ViewProps['style'];
  onPress: () => void;
}

const TOGGLES: unknown[] = ['radio', 'checkbox', 'switch', 'tab'];

/** The base of all that can be tapped: it shows the press, the pointer and being disabled. */
export function Touchable({ style, onPress, ...props }: TouchableProps) {
  // react-native-web gives the space bar to buttons only, though it is the key that people use on these.
  const spaceBar = TOGGLES.includes(props.role) && {
    onKeyDown(event: { nativeEvent: { key: string }; preventDefault: () => void }) {
      if (event.nativeEvent.key !== ' ' || props.disabled) return;
      event.preventDefault();
      onPress();
    },
  };
  // The second half of a double click must not hit what the first half brought into that place, such as
  // Mute after Accept. Only a browser counts clicks.
  const wasPressed = useRef(false);
  function press(event?: { nativeEvent: object }) {
    const { detail: clicks }: { detail?: number } = event?.nativeEvent ?? {};
    if (clicks === 2 && !wasPressed.current) return;
    wasPressed.current = true;
    onPress();
  }

  return (
    <Pressable
      role="button"
      onPress={press}
      style={({ pressed, hovered }: { pressed: boolean; hovered?: boolean }) => [
        { opacity: props.disabled ? 0.5 : pressed ? 0.65 : hovered ? 0.92 : 1 },
        style,
      ]}
      {...spaceBar}
      {...props}
    />
  );
}
