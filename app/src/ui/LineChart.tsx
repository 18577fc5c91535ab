import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Polyline } from 'react-native-svg';
import { Row, Stack } from './Layout';
import { Text } from './Text';
import { type Tone, type, useColors } from './theme';

export interface Series {
  label: string;
  /** Null leaves its place empty. */
  values: (number | null)[];
  tone: Tone;
  /** For the line to compare with, so that colour alone does not tell the two apart. */
  dashed?: boolean;
}

interface Props {
  /** What the chart shows, in a sentence for those who cannot see it. */
  label: string;
  series: Series[];
  /** The values to draw a level at, from the bottom one to the top one. */
  levels: number[];
  levelText: (level: number) => string;
  /** What the first and the last place stand for. */
  span: string[];
  height?: number;
}

const AXIS_WIDTH = 44;
const INSET = 10;
const DASHES = '5 5';

function Legend({ series }: { series: Series[] }) {
  const { tones } = useColors();
  return (
    <Row wrap justify="centre" gap="lg">
      {series.map(({ label, tone, dashed }) => (
        <Row key={label} gap="sm">
          <Svg width={25} height={4}>
            <Line
              x2={25}
              y1={2}
              y2={2}
              stroke={tones[tone].ink}
              strokeWidth={3}
              strokeDasharray={dashed ? DASHES : undefined}
            />
          </Svg>
          <Text variant="caption">{label}</Text>
        </Row>
      ))}
    </Row>
  );
}

export function LineChart({ label, series, levels, levelText, span, height = 180 }: Props) {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const [bottom = 0, top = 1] = [levels[0], levels.at(-1)];
  const yOf = (value: number) => INSET + ((top - value) / (top - bottom)) * (height - 2 * INSET);
  const xOf = (index: number, places: number) =>
    AXIS_WIDTH + INSET + (places > 1 ? index / (places - 1) : 0.5) * (width - AXIS_WIDTH - 2 * INSET);

  function draw({ label: key, values, tone, dashed }: Series) {
    const { ink } = colors.tones[tone];
    const points = values.flatMap((value, index) =>
      value === null ? [] : [{ cx: xOf(index, values.length), cy: yOf(value) }],
    );
    return (
      <G key={key} stroke={ink} strokeWidth={dashed ? 2 : 3} strokeLinejoin="round">
        <Polyline
          points={points.map(({ cx, cy }) => `${cx},${cy}`).join(' ')}
          fill="none"
          strokeDasharray={dashed ? DASHES : undefined}
        />
        {points.map((point) => (
          <Circle key={point.cx} {...point} r={3.5} fill={dashed ? colors.surface : ink} />
        ))}
      </G>
    );
  }

  return (
    <Stack accessible role="img" aria-label={label} gap="xs">
      <View style={{ height }} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        {width > 0 && (
          <Svg width={width} height={height} style={{ position: 'absolute' }}>
            {levels.map((level) => (
              <Line
                key={level}
                x1={AXIS_WIDTH}
                x2={width}
                y1={yOf(level)}
                y2={yOf(level)}
                stroke={colors.line}
              />
            ))}
            {series.map(draw).reverse()}
          </Svg>
        )}
        {levels.map((level) => (
          <Text
            key={level}
            variant="tag"
            muted
            allowFontScaling={false}
            style={{ position: 'absolute', top: yOf(level) - type.tag.lineHeight / 2 }}
          >
            {levelText(level)}
          </Text>
        ))}
      </View>
      <Row justify={span.length > 1 ? 'between' : 'centre'} style={{ paddingLeft: AXIS_WIDTH }}>
        {span.map((text) => (
          <Text key={text} variant="tag" muted>
            {text}
          </Text>
        ))}
      </Row>
      {series.length > 1 && <Legend series={series} />}
    </Stack>
  );
}
