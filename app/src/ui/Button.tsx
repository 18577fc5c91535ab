import type { LucideIcon } from 'lucide-react-native';
import { createContext, memo, use, useCallback, useLayoutEffect, useRef } from 'react';
import { ActivityIndicator } from 'react-native';
import { useAction } from './feedback';
import { Text } from './Text';
import { type Colors, radius, space, TOUCH_TARGET, useColors } from './theme';
import { Touchable } from './Touchable';

const looks = ({ action, onAction, tones, text, surface }: Colors) => ({
  primary: { wash: action, ink: onAction },
  secondary: tones.brand,
  danger: tones.danger,
  neutral: tones.neutral,
  /** On a tinted card. */
  raised: { wash: surface, ink: text },
  quiet: { wash: 'transparent', ink: tones.brand.ink },
  plain: { wash: 'transparent', ink: text },
});

/** Where it is true, buttons share the whole width of their row. */
export const ButtonsFill = createContext(false);

interface Props {
  label: string;
  /** When it returns a promise, the button is busy until that settles, and a failure is shown. */
  onPress: () => unknown;
  kind?: keyof ReturnType<typeof looks>;
  icon?: LucideIcon;
  /** The label is then only read out. */
  iconOnly?: boolean;
  /** What a screen reader says, where the label alone would not tell one row's button from the next. */
  spokenLabel?: string;
  /** For a button that shows and hides something. */
  expanded?: boolean;
  disabled?: boolean;
  busy?: boolean;
}

const DrawnButton = memo(function DrawnButton({
  label,
  onPress,
  kind = 'primary',
  icon: Icon,
  iconOnly,
  spokenLabel,
  expanded,
  disabled,
  busy,
}: Props) {
  const grow = use(ButtonsFill) && !iconOnly;
  const { ink, wash } = looks(useColors())[kind];
  const action = useAction(onPress);
  const working = action.busy || busy;
  return (
    <Touchable
      aria-label={spokenLabel ?? label}
      aria-busy={working}
      aria-expanded={expanded}
      disabled={disabled}
      onPress={action.run}
      style={{
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: space.sm,
        flexGrow: grow ? 1 : 0,
        minHeight: TOUCH_TARGET,
        minWidth: TOUCH_TARGET,
        maxWidth: '100%',
        paddingHorizontal: iconOnly ? 0 : wash === 'transparent' ? space.md : 20,
        borderRadius: radius.pill,
        backgroundColor: wash,
      }}
    >
      {working ? (
        <ActivityIndicator aria-hidden color={ink} />
      ) : (
        Icon && <Icon size={iconOnly ? 22 : 20} color={ink} />
      )}
      {!iconOnly && (
        <Text variant="strong" style={{ color: ink }}>
          {label}
        </Text>
      )}
    </Touchable>
  );
});

/** A screen makes a new `onPress` each time that it is drawn, which alone does not draw the button again. */
export function Button({ onPress, ...look }: Props) {
  const latest = useRef(onPress);
  useLayoutEffect(() => {
    latest.current = onPress;
  });
  return <DrawnButton {...look} onPress={useCallback(() => latest.current(), [])} />;
}

export const IconButton = (props: Props & { icon: LucideIcon }) => (
  <Button kind="plain" iconOnly {...props} />
);
