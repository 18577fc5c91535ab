import { fees, type ReplyOf } from '@online-classes/contract';
import { noop } from 'es-toolkit';
import { useState } from 'react';
import type { PaymentSheetProps } from '../../capabilities';
import { useAccount, useCapabilities } from '../../core/context';
import { useLanguage, useStrings } from '../../core/i18n/catalogue';
import { useErrorText } from '../../core/i18n/errors';
import { useFormat } from '../../core/i18n/format';
import { useFeedback } from '../../ui';
import type { FullInvoice } from './queries';
import { feeStrings } from './strings';

/** The ways to pay an invoice. None of them changes what the screen shows: that comes only from the server. */
export function usePaying({ id, title, student, balanceMinor, payableOn }: FullInvoice) {
  const t = useStrings(feeStrings);
  const format = useFormat();
  const errorText = useErrorText();
  const { call, write } = useAccount();
  const { toast } = useFeedback();
  const { payments, network } = useCapabilities();
  const [order, setOrder] = useState<ReplyOf<typeof fees.startPayment>>();
  const [failure, setFailure] = useState<string>();
  const language = useLanguage();
  const params = { id };
  const urlOf = ({ payPath }: { payPath: string }) => `${network.serverUrl}${payPath}?lang=${language}`;

  const closeSheet: PaymentSheetProps['onClose'] = (outcome) => {
    setOrder(undefined);
    if (outcome === 'failed') setFailure(t.notStarted);
    // If this does not get through, the server frees the invoice by itself.
    if (outcome !== 'handed_over') write(fees.abandonPayment, { params }).catch(noop);
  };

  const starting = (start: () => Promise<unknown>) => () => {
    setFailure(undefined);
    return start().catch((error: unknown) => setFailure(t.notStartedBecause(errorText(error))));
  };

  return {
    payable: balanceMinor > 0 && payableOn.includes(payments.platform),
    failure,
    sheet: order && <payments.Sheet order={order} payUrl={urlOf(order)} onClose={closeSheet} />,
    pay: starting(() => call(fees.startPayment, { params }).then(setOrder)),
    openLink: starting(async () => payments.openLink(urlOf(await call(fees.makeLink, { params })))),
    shareLink: async () => {
      const link = await call(fees.makeLink, { params });
      const message = t.linkMessage(
        student.name,
        format.money(balanceMinor),
        title,
        format.when(link.expiresAt),
        urlOf(link),
      );
      if ((await payments.shareLink(message)) === 'copied') toast(t.linkCopied);
    },
  };
}
