import { rupees } from '@online-classes/contract';
import type { PaymentSheetProps } from '../src/capabilities';
import { useCapabilities } from '../src/core/context';
import { Button, Dialog, Text } from '../src/ui';

const CARDS = { success: 'success', decline: 'decline', slow: 'slow webhook' };

/** Pays the dev server's stand-in gateway, which then sends its signed webhook to the real endpoint. */
export function StandInPaymentSheet({ order: { orderId, amountMinor }, onClose }: PaymentSheetProps) {
  const { network } = useCapabilities();
  const payWith = (card: string) =>
    network
      .fetch(`${network.serverUrl}/stand-in/gateway/pay`, {
        method: 'POST',
        headers: { 'content-type': 'text/plain' },
        body: JSON.stringify({ orderId, card }),
      })
      .then(
        ({ ok }) => onClose(ok ? 'handed_over' : 'failed'),
        () => onClose('failed'),
      );

  return (
    <Dialog title={`Pay ${rupees(amountMinor)}`} onClose={() => onClose('cancelled')}>
      <Text variant="caption">A stand-in for the gateway. No money moves.</Text>
      {Object.entries(CARDS).map(([card, name]) => (
        <Button key={card} kind="secondary" label={`Test card: ${name}`} onPress={() => payWith(card)} />
      ))}
    </Dialog>
  );
}
