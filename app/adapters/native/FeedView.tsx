import { StyleSheet } from 'react-native';
import { type MediaStream, RTCView } from 'react-native-webrtc';
import type { FeedViewProps } from '../../src/capabilities';

/** A phone plays incoming sound by itself, so only video needs a view. */
export const FeedView = ({ feed, kind, label, mirrored, onTop }: FeedViewProps) =>
  kind === 'video' && (
    <RTCView
      accessible
      accessibilityLabel={label}
      streamURL={(feed.stream as MediaStream).toURL()}
      objectFit="contain"
      mirror={mirrored}
      zOrder={onTop ? 1 : 0}
      style={StyleSheet.absoluteFill}
    />
  );
