import { type ComponentType, type ReactNode, useState } from 'react';
import { useStrings } from '../../core/i18n/catalogue';
import { Touchable, type TouchableProps, useAction } from '../../ui';
import { fileStrings } from './strings';
import type { ZoomViewProps } from './ZoomView';

interface Props extends Omit<ZoomViewProps, 'onClose'>, Pick<TouchableProps, 'style'> {
  children: ReactNode;
}

/** Opens a picture over the whole screen. The gesture libraries are large, so they load on the first tap. */
export function Enlargeable({ style, children, ...picture }: Props) {
  const t = useStrings(fileStrings);
  const [open, setOpen] = useState<{ ZoomView: ComponentType<ZoomViewProps> }>();
  const enlarge = useAction(async () => setOpen(await import('./ZoomView')));
  return (
    <>
      <Touchable aria-label={t.enlarge(picture.label)} onPress={enlarge.run} style={style}>
        {children}
      </Touchable>
      {open && <open.ZoomView {...picture} onClose={() => setOpen(undefined)} />}
    </>
  );
}
