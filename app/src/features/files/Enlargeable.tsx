import { type ReactNode, useState } from 'react';
import { useCapabilities } from '../../core/context';
import { useStrings } from '../../core/i18n/catalogue';
import { Touchable, type TouchableProps, useAction } from '../../ui';
import { fileStrings } from './strings';
import { ZoomView, type ZoomViewProps } from './ZoomView';

interface Props extends Omit<ZoomViewProps, 'ZoomArea' | 'onClose'>, Pick<TouchableProps, 'style'> {
  children: ReactNode;
}

/** Opens a picture over the whole screen. The gesture libraries are large, so they load on the first tap. */
export function Enlargeable({ style, children, ...picture }: Props) {
  const t = useStrings(fileStrings);
  const { loadZoomArea } = useCapabilities();
  const [open, setOpen] = useState<Pick<ZoomViewProps, 'ZoomArea'>>();
  const enlarge = useAction(async () => setOpen(await loadZoomArea()));
  return (
    <>
      <Touchable aria-label={t.enlarge(picture.label)} onPress={enlarge.run} style={style}>
        {children}
      </Touchable>
      {open && <ZoomView {...open} {...picture} onClose={() => setOpen(undefined)} />}
    </>
  );
}
