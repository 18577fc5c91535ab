import { useAccount } from '../core/context';
import { useStrings } from '../core/i18n/catalogue';
import { commonStrings } from '../core/i18n/common';
import { errorStrings } from '../core/i18n/errors';
import type { OutboxEntry } from '../core/outbox';
import { Button } from './Button';
import { Notice } from './Notice';

/** Says why the server refused queued work, and leaves the choice to the user. */
export function RefusedNotice({ entries, lead }: { entries: OutboxEntry[]; lead: string }) {
  const t = useStrings(commonStrings);
  const reasons = useStrings(errorStrings);
  const { outbox } = useAccount();
  const refused = entries.filter(({ refusal }) => refusal);
  const reason = refused[0]?.refusal;
  if (!reason) return null;
  return (
    <Notice tone="danger" text={`${lead} ${reasons[reason]}`}>
      <Button kind="plain" label={t.discard} onPress={() => outbox.discard(refused)} />
      <Button
        kind="plain"
        label={reason === 'upload_failed' ? t.retryUpload : t.retry}
        onPress={() => outbox.retry(refused)}
      />
    </Notice>
  );
}
