import { letterOf } from '@online-classes/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, Row, Stack, Text, type Tone, useColors } from '../../../ui';
import { RichText } from '../text/RichText';

/** One option of a question. A `tone` singles it out, and `children` say why. */
export function Option({
  index,
  text,
  square,
  tone,
  children,
}: {
  index: number;
  /** With none, it is one bubble of an answer grid. */
  text?: string;
  /** It is one of several that can be chosen. */
  square?: boolean;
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
          borderRadius: square ? 8 : radius.pill,
          backgroundColor: marked?.ink ?? colors.sunken,
        }}
      >
        <Text variant="label" style={marked && { color: colors.surface }}>
          {letterOf(index)}
        </Text>
      </View>
      {text !== undefined && (
        <Stack grow gap="xs">
          <RichText text={text} />
          {children}
        </Stack>
      )}
    </Row>
  );
}
