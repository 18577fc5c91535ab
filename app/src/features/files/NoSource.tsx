import { Refusal, Unreachable } from '@online-classes/contract';
import { useStrings } from '../../core/i18n/catalogue';
import { commonStrings } from '../../core/i18n/common';
import type { Reading } from '../../core/queries';
import { Button, Loaded, Notice } from '../../ui';
import type { Source } from './source';

/** Stands in for a view that has no source. `failed` is said when the server answered and the view still failed. */
export function NoSource({ source, failed }: { source: Reading<Source>; failed: string }) {
  const { retry } = useStrings(commonStrings);
  const { error, refetch } = source;
  if (!error || error instanceof Refusal || error instanceof Unreachable)
    return <Loaded reading={source}>{() => null}</Loaded>;
  return (
    <Notice tone="danger" text={failed}>
      <Button kind="plain" label={retry} onPress={refetch} />
    </Notice>
  );
}
