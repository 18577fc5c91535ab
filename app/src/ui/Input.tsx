import { debounce } from 'es-toolkit';
import { type ComponentProps, useMemo } from 'react';
import { TextInput } from 'react-native';
import { useInputStyle } from './inputStyle';
import { radius, space, useColors } from './theme';

export type InputProps = ComponentProps<typeof TextInput> & { invalid?: boolean };

export const Input = ({ invalid, style, ...props }: InputProps) => (
  <TextInput
    aria-invalid={invalid}
    placeholderTextColor={useColors().muted}
    style={[
      useInputStyle(invalid),
      props.multiline && { minHeight: 92, paddingVertical: space.md, verticalAlign: 'top' },
      props.readOnly && { opacity: 0.75, borderStyle: 'dashed' },
      style,
    ]}
    {...props}
  />
);

const TYPING_PAUSE_MS = 200;

export function SearchInput({
  label,
  onSearch,
}: {
  label: string;
  onSearch: (search: string | undefined) => void;
}) {
  const report = useMemo(
    () => debounce((text: string) => onSearch(text.trim() || undefined), TYPING_PAUSE_MS),
    [onSearch],
  );
  return (
    <Input
      role="searchbox"
      aria-label={label}
      placeholder={label}
      inputMode="search"
      autoCorrect={false}
      maxLength={100}
      onChangeText={report}
      style={{ borderRadius: radius.pill, paddingLeft: 20 }}
    />
  );
}
