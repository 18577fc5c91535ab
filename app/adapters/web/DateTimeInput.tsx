import type { DateTimeInputProps } from '../../src/capabilities';
import { useInputStyle } from '../../src/ui/inputStyle';

export const DateTimeInput = ({ mode, value, label, disabled, onChange }: DateTimeInputProps) => (
  <input
    type={mode}
    aria-label={label}
    value={value}
    max={mode === 'date' ? '9999-12-31' : undefined}
    disabled={disabled}
    onChange={({ target }) => onChange(target.value)}
    style={{
      ...useInputStyle(),
      boxSizing: 'border-box',
      width: '100%',
      paddingRight: 4,
      borderStyle: 'solid',
      fontFamily: 'inherit',
      opacity: disabled ? 0.6 : 1,
    }}
  />
);
