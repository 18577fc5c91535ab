import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, Row, Stack, Text, type Tone, useColors } from '../../ui';

export const letterOf = (index: number) => String.fromCharCode('A'.charCodeAt(0) + index);

/** One option of a question. A `tone` singles it out, and `children` say why. */
export function Option({
  index,
  text,
  tone,
  children,
}: {
  index: number;
  text: string;
  tone?: Tone;
  children?: ReactNode;
}) {
  const colors = useColors();
  const marked = tone && colors.tones[tone];
  return (
    <Row
      padding="md"
      style={{
        borderRadius: radius.tile,
        borderWidth: 2,
        borderColor: marked?.ink ?? colors.line,
        backgroundColor: marked?.wash ?? colors.surface,
      }}
    >
      <View
        style={{
          minWidth: 32,
          minHeight: 32,
          alignItems: 'center',
          justifyContent: 'center',
          borderRadius: radius.pill,
          backgroundColor: marked?.ink ?? colors.sunken,
        }}
      >
        <Text variant="label" style={marked && { color: colors.surface }}>
          {letterOf(index)}
        </Text>
      </View>
      <Stack grow gap="none">
        <Text>{text}</Text>
        {children}
      </Stack>
    </Row>
  );
}
