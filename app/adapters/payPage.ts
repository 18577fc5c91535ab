import { useEffect, useEffectEvent } from 'react';
import type { PaymentProvider, PaymentSheetProps } from '../src/capabilities';

/** The real payment sheet is the server's pay page, so that none of a gateway's code or analytics is in the app. */
export const payPageSheet = (openLink: PaymentProvider['openLink']) =>
  function PayPageSheet({ payUrl, onClose }: PaymentSheetProps) {
    const close = useEffectEvent(onClose);
    useEffect(
      () =>
        void openLink(payUrl).then(
          () => close('handed_over'),
          () => close('failed'),
        ),
      [payUrl],
    );
    return null;
  };
