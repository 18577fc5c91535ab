import Svg, { Circle, G, Path } from 'react-native-svg';
import { paper, useColors } from './theme';

const Kite = ({ at, left, right, tail }: { at: string; left: string; right: string; tail: string }) => (
  <G transform={at}>
    <Path d="M0 22 L9 38 L-9 38 Z" fill={tail} />
    <Path d="M0 -30 L-29 -2 L0 30 Z" fill={left} />
    <Path d="M0 -30 L29 -2 L0 30 Z" fill={right} />
    <Path d="M-29 -2 Q0 -26 29 -2 M0 -30 V30" stroke={paper.white} strokeWidth={1.6} fill="none" />
  </G>
);

export const Logo = ({ size }: { size: number }) => (
  <Svg aria-hidden width={size} height={size} viewBox="0 0 76 76">
    <Kite
      at="translate(39 35) rotate(16)"
      left={paper.magenta}
      right={paper.turquoise}
      tail={paper.marigold}
    />
  </Svg>
);

/** Two kites against the sun. */
export function Kites({ size }: { size: number }) {
  const { outline, sun } = useColors();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 160 160">
      <Circle cx={84} cy={76} r={62} fill={sun} />
      <Path d="M96 62 Q92 128 44 156 M38 92 Q40 130 14 150" stroke={outline} strokeWidth={1} fill="none" />
      <Kite
        at="translate(98 56) rotate(20) scale(1.3)"
        left={paper.magenta}
        right={paper.turquoise}
        tail={paper.marigold}
      />
      <Kite
        at="translate(36 88) rotate(-16) scale(0.68)"
        left={paper.marigold}
        right={paper.magenta}
        tail={paper.turquoise}
      />
    </Svg>
  );
}
