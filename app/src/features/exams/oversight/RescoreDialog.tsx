import type { RescorePreview } from '@online-classes/contract';
import { useState } from 'react';
import { useStrings } from '../../../core/i18n/catalogue';
import { commonStrings } from '../../../core/i18n/common';
import { facts, useFormat } from '../../../core/i18n/format';
import { Button, Dialog, InParts, Input, Stack, Text } from '../../../ui';
import { oversightStrings } from './strings';

interface Props {
  preview: RescorePreview;
  onConfirm: (reason: string) => Promise<unknown>;
  onClose: () => void;
}

/** Stands before every change that scores students again. */
export function RescoreDialog({
  preview: { sat, scoresChanged, ranksChanged, moves },
  onConfirm,
  onClose,
}: Props) {
  const t = useStrings(oversightStrings);
  const { cancel } = useStrings(commonStrings);
  const format = useFormat();
  const [reason, setReason] = useState('');
  const moved = (label: string, from: number, to: number) =>
    from !== to && `${label} ${format.number(from)} → ${format.number(to)}`;
  const severalBatches = moves.some(
    ({ before, after }) => before.rank !== before.overallRank || after.rank !== after.overallRank,
  );
  const actions = (
    <>
      <Button kind="quiet" label={cancel} onPress={onClose} />
      <Button label={t.scoreAgain} onPress={() => onConfirm(reason)} />
    </>
  );
  return (
    <Dialog title={t.rescoreTitle} onClose={onClose} actions={actions}>
      <Text>{t.rescoreEffect(sat, scoresChanged, ranksChanged)}</Text>
      <Stack gap="xs">
        <Text variant="label">{t.reason}</Text>
        <Input aria-label={t.reason} maxLength={300} value={reason} onChangeText={setReason} />
      </Stack>
      <InParts items={moves}>
        {({ id, name, before, after }) => (
          <Stack key={id} gap="none">
            <Text variant="strong">{name}</Text>
            <Text variant="caption">
              {facts(
                moved(t.rank, before.rank, after.rank),
                severalBatches && moved(t.overall, before.overallRank, after.overallRank),
                moved(t.score, before.score, after.score),
              )}
            </Text>
          </Stack>
        )}
      </InParts>
    </Dialog>
  );
}
