import { mapValues } from 'es-toolkit';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { type Tone, type, useColors } from './theme';

interface Props extends TextProps {
  variant?: keyof typeof type;
  tone?: Tone;
  muted?: boolean;
  centred?: boolean;
}

const variants = StyleSheet.create(mapValues(type, (font) => ({ ...font, flexShrink: 1 })));

export function Text({
  variant = 'body',
  tone,
  muted = variant === 'caption',
  centred,
  style,
  ...props
}: Props) {
  const colors = useColors();
  const color = tone ? colors.tones[tone].ink : muted ? colors.muted : colors.text;
  return (
    <NativeText
      style={[variants[variant], { color }, centred && { textAlign: 'center' }, style]}
      {...props}
    />
  );
}

export const Heading = ({ level = 2, ...props }: Props & { level?: 1 | 2 | 3 }) => (
  <Text role="heading" aria-level={level} variant="heading" {...props} />
);
