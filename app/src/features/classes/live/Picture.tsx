import { View, type ViewStyle } from 'react-native';
import type { FeedViewProps } from '../../../capabilities';
import { useCapabilities } from '../../../core/context';
import { paper, radius, space, Text } from '../../../ui';

export type Shot = Omit<FeedViewProps, 'kind'>;

export const FRAME: ViewStyle = { aspectRatio: 16 / 9, borderRadius: radius.tile, overflow: 'hidden' };

interface Props {
  shot?: Shot;
  /** What is said when there is no picture. */
  instead?: string;
  style?: ViewStyle;
}

export function Picture({ shot, instead, style = FRAME }: Props) {
  const { FeedView } = useCapabilities();
  return (
    <View style={[{ overflow: 'hidden', justifyContent: 'center', backgroundColor: paper.night }, style]}>
      {shot ? (
        <FeedView kind="video" {...shot} />
      ) : (
        <Text role="status" variant="strong" centred style={{ color: paper.white, padding: space.lg }}>
          {instead}
        </Text>
      )}
    </View>
  );
}
