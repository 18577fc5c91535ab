import { mapValues } from 'es-toolkit';
import { Children, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Heading } from './Text';
import { radius, type Space, space, type Tone, useColors, useWide } from './theme';

interface BoxProps extends ViewProps {
  gap?: Space;
  padding?: Space;
  /** Takes the room that its neighbours leave. */
  grow?: boolean;
  centred?: boolean;
}

// Most boxes on a screen are these, and a browser draws a class faster than an inline style.
const styles = StyleSheet.create({
  grow: { flex: 1 },
  centred: { alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  start: { flexDirection: 'row' },
  between: { flexDirection: 'row', justifyContent: 'space-between' },
  end: { flexDirection: 'row', justifyContent: 'flex-end' },
  centre: { flexDirection: 'row', justifyContent: 'center' },
});
const gaps = StyleSheet.create(mapValues(space, (gap) => ({ gap })));

export const Stack = ({ gap = 'md', padding = 'none', grow, centred, style, ...props }: BoxProps) => (
  <View
    style={[
      gaps[gap],
      padding !== 'none' && { padding: space[padding] },
      grow && styles.grow,
      centred && styles.centred,
      style,
    ]}
    {...props}
  />
);

export const Row = ({
  wrap,
  justify = 'start',
  style,
  ...props
}: BoxProps & { wrap?: boolean; justify?: 'start' | 'between' | 'end' | 'centre' }) => (
  <Stack centred style={[styles[justify], wrap && styles.wrap, style]} {...props} />
);

/** Side by side where there is room, and one under the other on a phone. */
export function Columns({
  weights = [],
  gap = 'xl',
  children,
}: {
  weights?: number[];
  gap?: Space;
  children: ReactNode;
}) {
  const wide = useWide();
  return (
    <Stack gap={gap} style={wide && { flexDirection: 'row', alignItems: 'flex-start' }}>
      {Children.map(
        children,
        (child, index) => child && <View style={wide && { flex: weights[index] ?? 1 }}>{child}</View>,
      )}
    </Stack>
  );
}

export function Card({ tone, padding = 'lg', style, ...props }: BoxProps & { tone?: Tone }) {
  const colors = useColors();
  const backgroundColor = tone ? colors.tones[tone].wash : colors.surface;
  return (
    <Stack
      padding={padding}
      style={[{ backgroundColor, borderRadius: radius.card, overflow: 'hidden' }, style]}
      {...props}
    />
  );
}

export const Section = ({
  title,
  action,
  children,
}: {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}) => (
  <Stack>
    <Row justify="between">
      <Heading>{title}</Heading>
      {/* A button is taller than a heading, which would then sit lower than its neighbour's. */}
      {action && <View style={{ marginVertical: -space.md }}>{action}</View>}
    </Row>
    {children}
  </Stack>
);

export const Divider = () => <View style={{ height: 1, backgroundColor: useColors().line }} />;
