import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { type ComponentType, useRef, useState } from 'react';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ZoomAreaProps, ZoomControls } from '../../capabilities';
import { useStrings } from '../../core/i18n/catalogue';
import { commonStrings } from '../../core/i18n/common';
import type { KeptFile } from '../../core/store';
import { IconButton, Overlay, paper, radius, Row, space } from '../../ui';
import { useSource } from './source';
import { fileStrings } from './strings';

export interface ZoomViewProps {
  ZoomArea: ComponentType<ZoomAreaProps>;
  /** What is already on the screen. It stays up until the full picture of `file` has come. */
  uri: string;
  file?: KeptFile;
  label: string;
  onClose: () => void;
}

function FullPicture({ file }: { file: KeptFile }) {
  const { data, recover } = useSource(file);
  return (
    data && (
      <Image
        source={{ uri: data.uri }}
        resizeMode="contain"
        onError={recover}
        style={StyleSheet.absoluteFill}
      />
    )
  );
}

/** Pinch or double-tap to zoom. The buttons do the same for a mouse or a keyboard. */
export function ZoomView({ ZoomArea, uri, file, label, onClose }: ZoomViewProps) {
  const t = useStrings(fileStrings);
  const { close } = useStrings(commonStrings);
  const { width, height } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  const zoomable = useRef<ZoomControls>(null);
  const [turns, setTurns] = useState(0);
  const frame = turns % 2 === 0 ? { width, height } : { width: height, height: width };

  return (
    <Overlay label={label} onClose={onClose}>
      <View style={{ flex: 1, overflow: 'hidden', backgroundColor: paper.night }}>
        <ZoomArea ref={zoomable} stepScale={2.5} maxScale={6}>
          <View style={{ flex: 1, alignItems: 'center', justifyContent: 'center' }}>
            <View
              accessible
              role="img"
              aria-label={label}
              style={[frame, { transform: [{ rotate: `${turns * 90}deg` }], pointerEvents: 'none' }]}
            >
              <Image source={{ uri }} resizeMode="contain" style={StyleSheet.absoluteFill} />
              {file && <FullPicture file={file} />}
            </View>
          </View>
        </ZoomArea>
        <Row
          padding="sm"
          style={{
            position: 'absolute',
            alignSelf: 'center',
            bottom: bottom + space.sm,
            borderRadius: radius.pill,
            backgroundColor: paper.night,
          }}
        >
          <IconButton
            kind="raised"
            icon={ZoomOut}
            label={t.zoomOut}
            onPress={() => zoomable.current?.reset()}
          />
          <IconButton
            kind="raised"
            icon={ZoomIn}
            label={t.zoomIn}
            onPress={() => zoomable.current?.zoomIn()}
          />
          <IconButton kind="raised" icon={RotateCw} label={t.rotate} onPress={() => setTurns(turns + 1)} />
          <IconButton kind="raised" icon={X} label={close} onPress={onClose} />
        </Row>
      </View>
    </Overlay>
  );
}
