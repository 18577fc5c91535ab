import { useStrings } from '../../../core/i18n/catalogue';
import { Button, Dialog, Row, Text } from '../../../ui';
import { type PaletteSection, type QuestionState, StateCounts } from './Palette';
import { attemptStrings } from './strings';

const answeredAmong = (states: QuestionState[]) =>
  states.filter((state) => state === 'answered' || state === 'answeredAndMarked').length;

/** The last look before submitting. */
export function Summary({
  sections,
  onSubmit,
  onClose,
}: {
  sections: PaletteSection[];
  onSubmit: () => void;
  onClose: () => void;
}) {
  const t = useStrings(attemptStrings);
  const all = sections.flatMap(({ states }) => states);
  const actions = (
    <>
      <Button kind="quiet" label={t.keepWriting} onPress={onClose} />
      <Button label={t.submitNow} onPress={onSubmit} />
    </>
  );
  return (
    <Dialog title={t.submitTitle} onClose={onClose} actions={actions}>
      <Text>{t.submitDetail(answeredAmong(all), all.length)}</Text>
      <StateCounts states={all} />
      {all.includes('answeredAndMarked') && <Text variant="caption">{t.markedCount}</Text>}
      {sections.length > 1 &&
        sections.map(({ title, first, states }) => (
          <Row key={first} justify="between">
            <Text variant="strong">{title}</Text>
            <Text>{t.answered(answeredAmong(states), states.length)}</Text>
          </Row>
        ))}
    </Dialog>
  );
}
