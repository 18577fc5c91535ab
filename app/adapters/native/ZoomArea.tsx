import { Zoomable, type ZoomableRef } from '@likashefqet/react-native-image-zoom';
import { useImperativeHandle, useRef } from 'react';
import { useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import type { ZoomAreaProps } from '../../src/capabilities';

export function ZoomArea({ ref, stepScale, maxScale, children }: ZoomAreaProps) {
  const { width, height } = useWindowDimensions();
  const zoomable = useRef<ZoomableRef>(null);
  useImperativeHandle(ref, () => ({
    zoomIn: () => zoomable.current?.zoom({ x: width / 2, y: height / 2, scale: stepScale }),
    reset: () => zoomable.current?.reset(),
  }));
  return (
    <GestureHandlerRootView>
      <Zoomable ref={zoomable} isDoubleTapEnabled doubleTapScale={stepScale} maxScale={maxScale}>
        {children}
      </Zoomable>
    </GestureHandlerRootView>
  );
}
