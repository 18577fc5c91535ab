import { radius, space, TOUCH_TARGET, type, useColors } from './theme';

/** The box that every kind of field is drawn in. */
export function useInputStyle(invalid = false) {
  const colors = useColors();
  return {
    minHeight: TOUCH_TARGET,
    paddingLeft: space.md,
    paddingRight: space.md,
    borderWidth: invalid ? 2 : 1,
    borderRadius: radius.field,
    borderColor: invalid ? colors.tones.danger.ink : colors.outline,
    backgroundColor: colors.surface,
    color: colors.text,
    fontSize: type.body.fontSize,
  };
}
