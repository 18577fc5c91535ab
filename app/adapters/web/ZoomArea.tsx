import { useImperativeHandle, useRef } from 'react';
import { type ReactZoomPanPinchRef, TransformComponent, TransformWrapper } from 'react-zoom-pan-pinch';
import type { ZoomAreaProps } from '../../src/capabilities';

const FILL = { width: '100%', height: '100%' };

/**
 * The phone's library runs in a browser too, but there a mouse wheel does nothing and a trackpad only pans.
 * Its parts would also swell the first download.
 */
export function ZoomArea({ ref, stepScale, maxScale, children }: ZoomAreaProps) {
  const area = useRef<ReactZoomPanPinchRef>(null);
  const step = stepScale - 1;
  useImperativeHandle(ref, () => ({
    zoomIn: () => void area.current?.zoomIn(step),
    reset: () => void area.current?.resetTransform(),
  }));
  return (
    <TransformWrapper ref={area} maxScale={maxScale} doubleClick={{ mode: 'toggle', step }}>
      <TransformComponent wrapperStyle={FILL} contentStyle={FILL}>
        {children}
      </TransformComponent>
    </TransformWrapper>
  );
}
