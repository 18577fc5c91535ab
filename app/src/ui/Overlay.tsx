import { createContext, type ReactNode, use, useEffect, useEffectEvent } from 'react';
import { Modal } from 'react-native';
import { useCapabilities } from '../core/context';

/** Hiding a screen does not hide its modals, and a tap on an alert can leave a screen while one is open. */
export const ScreenIsShown = createContext(true);

interface Props {
  label: string;
  transparent?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** Covers the whole app while it is rendered. Escape closes it, and so does a phone's or a browser's Back. */
export function Overlay({ label, transparent, onClose, children }: Props) {
  const shown = use(ScreenIsShown);
  const { interceptBack } = useCapabilities();
  const close = useEffectEvent(onClose);
  useEffect(() => (shown ? interceptBack?.(() => close()) : undefined), [interceptBack, shown]);

  return (
    <Modal
      visible={shown}
      transparent={transparent}
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
