import { blocksOf, type Span } from '@online-classes/contract';
import { range, sum, sumBy } from 'es-toolkit';
import { memo, type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { space, Stack, Text, type, useColors } from '../../../ui';
import { Piece, useDrawings } from './Formula';
import { Sideways } from './Sideways';

type Variant = 'reading' | 'body';

/** TeX's letters are small beside the system's. */
const FORMULA_SCALE = 1.1;
/** In ems, on the generous side. */
const LETTER_WIDTH = 0.58;
/** A formula that is shorter than this share of a line is never broken. */
const KEPT_WHOLE = 0.7;

const ON_BASELINE = {
  flexDirection: 'row',
  flexWrap: 'wrap',
  alignItems: 'baseline',
  maxWidth: '100%',
} as const;

/** A view inside a Text is clipped to the line's height on Android, so a line with formulas is laid out word by word. */
function Line({ spans, variant, room }: { spans: Span[]; variant: Variant; room: number }) {
  const { pieces } = useDrawings();
  const fontSize = type[variant].fontSize * FORMULA_SCALE * useWindowDimensions().fontScale;
  if (!spans.some(({ tex }) => tex && pieces.has(tex)))
    return (
      <Text variant={variant}>
        {spans
          .map(({ text }) => text)
          .join('')
          .trim()}
      </Text>
    );

  // What has no space in it stays together, so that no line starts with a comma.
  const words: ReactNode[][] = [[]];
  for (const [place, { text, tex = '' }] of spans.entries()) {
    const parts =
      pieces
        .get(tex)
        ?.map((piece, index) => (
          <Piece
            key={`${place}.${index}`}
            {...{ piece, fontSize, room }}
            label={index === 0 ? tex : undefined}
          />
        )) ??
      (place === 0 ? text.trimStart() : text)
        .replace(/\s+/g, '\u00a0\n')
        .split('\n')
        .map((word) =>
          word ? (
            <Text key={place} variant={variant}>
              {word}
            </Text>
          ) : null,
        );
    const width = (sumBy(pieces.get(tex) ?? [], (piece) => piece.width) * fontSize) / 1000;
    const joined = width > 0 && width < KEPT_WHOLE * room ? parts.length : 1;
    words.at(-1)?.push(...parts.slice(0, joined));
    words.push(...parts.slice(joined).map((part) => [part]));
  }
  return (
    <View style={[ON_BASELINE, spans[0]?.displayed && { justifyContent: 'center' }]}>
      {words.map(
        (word, index) =>
          word.some(Boolean) && (
            <View key={index} style={ON_BASELINE}>
              {word}
            </View>
          ),
      )}
    </View>
  );
}

/** Each column is at least as wide as its longest word or formula, and they share what room is left. */
function Grid({ rows, room }: { rows: Span[][][]; room: number }) {
  const { outline } = useColors();
  const { pieces } = useDrawings();
  const em = type.body.fontSize * useWindowDimensions().fontScale;
  const unbroken = ({ text, tex = '' }: Span) =>
    pieces.get(tex)?.map(({ width }) => (width * FORMULA_SCALE) / 1000) ??
    text.split(' ').map(({ length }) => length * LETTER_WIDTH);
  const needed = range(Math.max(...rows.map(({ length }) => length))).map(
    (column) =>
      space.md + em * Math.max(0, ...rows.flatMap((cells) => cells[column]?.flatMap(unbroken) ?? [])),
  );
  const spare = room - sum(needed);
  const widths = needed.map((width) => width + Math.max(0, spare) / needed.length);

  const table = (
    <View role="table" style={{ borderTopWidth: 1, borderColor: outline }}>
      {rows.map((cells, row) => (
        <View
          key={row}
          role="row"
          style={{ flexDirection: 'row', borderBottomWidth: 1, borderColor: outline }}
        >
          {widths.map((width, column) => (
            <View
              key={column}
              role="cell"
              style={{ width, padding: space.xs, borderLeftWidth: column > 0 ? 1 : 0, borderColor: outline }}
            >
              <Line spans={cells[column] ?? []} variant="body" room={width - space.md} />
            </View>
          ))}
        </View>
      ))}
    </View>
  );
  return spare < 0 ? <Sideways room={room}>{table}</Sideways> : table;
}

/** What a card leaves on a small phone. It stands until the real width is known. */
const FIRST_ROOM = 296;

/** Text with formulas and tables. Place it inside `WithFormulas`. */
export const RichText = memo(function RichText({
  text,
  variant = 'body',
}: {
  text: string;
  variant?: Variant;
}) {
  const [room, setRoom] = useState(FIRST_ROOM);
  if (!/[$\\|]/.test(text)) return text ? <Text variant={variant}>{text}</Text> : null;
  return (
    <Stack
      gap="xs"
      onLayout={({ nativeEvent }) => setRoom(Math.floor(nativeEvent.layout.width) || FIRST_ROOM)}
    >
      {blocksOf(text).map((block, index) =>
        'rows' in block ? (
          <Grid key={index} rows={block.rows} room={room} />
        ) : (
          <Line key={index} spans={block.line} variant={variant} room={room} />
        ),
      )}
    </Stack>
  );
});
