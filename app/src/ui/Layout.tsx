import { Children, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Heading } from './Text';
import { radius, type Space, space, type Tone, useColors, useWide } from './theme';

interface BoxProps extends ViewProps {
  gap?: Space;
  padding?: Space;
  /** Takes the room that its neighbours leave. */
  grow?: boolean;
  centred?: boolean;
}

export const Stack = ({ gap = 'md', padding = 'none', grow, centred, style, ...props }: BoxProps) => (
  <View
    style={[
      { gap: space[gap], padding: space[padding] },
      grow && { flex: 1 },
      centred && { alignItems: 'center' },
      style,
    ]}
    {...props}
  />
);

const JUSTIFY = { start: 'flex-start', between: 'space-between', end: 'flex-end', centre: 'center' } as const;

export const Row = ({
  wrap,
  justify = 'start',
  style,
  ...props
}: BoxProps & { wrap?: boolean; justify?: keyof typeof JUSTIFY }) => (
  <Stack
    centred
    style={[{ flexDirection: 'row', justifyContent: JUSTIFY[justify] }, wrap && { flexWrap: 'wrap' }, style]}
    {...props}
  />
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
      {action}
    </Row>
    {children}
  </Stack>
);

export const Divider = () => <View style={{ height: 1, backgroundColor: useColors().line }} />;
