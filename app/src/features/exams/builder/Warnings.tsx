import type { KeyedQuestion, PaperWarning } from '@online-classes/contract';
import { useStrings } from '../../../core/i18n/catalogue';
import { Button, Notice } from '../../../ui';
import { hasKey } from '../question/KeyInput';
import { importStrings } from './importStrings';

const SHOWN_AT_MOST = 30;

/** Giving a question its key answers whatever was said about the key. */
export const unanswered = (question: KeyedQuestion, warnings: PaperWarning[] = []) =>
  warnings.filter(
    ({ code }) => !(hasKey(question) && (code.startsWith('key') || code === 'options_missing')),
  );

export function Warnings({ warnings = [], onDismiss }: { warnings?: PaperWarning[]; onDismiss: () => void }) {
  const t = useStrings(importStrings);
  if (warnings.length === 0) return null;
  const sentences = warnings
    .slice(0, SHOWN_AT_MOST)
    .map(({ code, about }) => t.warnings[code] + (about && ` “${about}”`));
  if (warnings.length > SHOWN_AT_MOST) sentences.push(t.andMore(warnings.length - SHOWN_AT_MOST));
  return (
    <Notice tone="warning" text={sentences.join('\n')}>
      <Button kind="plain" label={t.checked} onPress={onDismiss} />
    </Notice>
  );
}
