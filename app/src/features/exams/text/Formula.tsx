import { type FormulaPiece, type Formulas, glyphsOf, NO_FORMULAS } from '@online-classes/contract';
import { createContext, type ReactNode, use, useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Path, Text as SvgText } from 'react-native-svg';
import { useColors } from '../../../ui';
import { Sideways } from './Sideways';

const indexed = ({ drawings, outlines }: Formulas) => ({
  pieces: new Map(drawings.map(({ tex, pieces }) => [tex, pieces])),
  paths: new Map(outlines.map(({ id, path }) => [id, path])),
});

const Drawings = createContext(indexed(NO_FORMULAS));

export const useDrawings = () => use(Drawings);

/** Gives the texts inside it their formulas, as the server drew them. */
export function WithFormulas({
  formulas = NO_FORMULAS,
  children,
}: {
  formulas?: Formulas;
  children: ReactNode;
}) {
  return <Drawings value={useMemo(() => indexed(formulas), [formulas])}>{children}</Drawings>;
}

/** Below this, subscripts cannot be read, and a wide formula scrolls instead. */
const SMALLEST_FIT = 0.5;
/** Italic letters lean out of their box. */
const BLEED = 120;

interface Props {
  piece: FormulaPiece;
  fontSize: number;
  /** The width of a whole line. */
  room: number;
  /** Only a formula's first piece has one. */
  label?: string;
}

/** For a row that aligns baselines. */
export function Piece({ piece, fontSize, room, label }: Props) {
  const { paths } = useDrawings();
  const { text: ink } = useColors();
  const fit = room / ((piece.width * fontSize) / 1000);
  const unit = (fontSize / 1000) * Math.min(1, Math.max(SMALLEST_FIT, fit));
  const [width, height] = [piece.width + 2 * BLEED, piece.ascent + piece.depth + 2 * BLEED];

  const drawing = (
    <View
      {...(label ? { accessible: true, role: 'math', 'aria-label': label } : { 'aria-hidden': true })}
      style={{
        flexDirection: 'row',
        alignItems: 'baseline',
        marginVertical: 2,
        paddingBottom: Math.max(0, piece.depth) * unit,
      }}
    >
      {/* An empty box's baseline is its lower edge, on a phone and in a browser. */}
      <View collapsable={false} style={{ width: piece.width * unit, height: piece.ascent * unit }} />
      <Svg
        width={width * unit}
        height={height * unit}
        viewBox={`${-BLEED} ${-piece.ascent - BLEED} ${width} ${height}`}
        style={{ position: 'absolute', left: -BLEED * unit, top: -BLEED * unit, pointerEvents: 'none' }}
      >
        {glyphsOf(piece).map(({ outline, x, y, scale }, index) => (
          <Path
            key={index}
            d={paths.get(outline)}
            fill={ink}
            transform={`matrix(${scale} 0 0 ${-scale} ${x} ${-y})`}
          />
        ))}
        {piece.words?.map(({ text, x, y, size }, index) => (
          <SvgText key={index} transform={`translate(${x} ${-y})`} fontSize={size} fill={ink}>
            {text}
          </SvgText>
        ))}
      </Svg>
    </View>
  );
  return fit >= SMALLEST_FIT ? drawing : <Sideways room={room}>{drawing}</Sideways>;
}
