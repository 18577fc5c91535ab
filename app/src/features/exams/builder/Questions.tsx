import { MAX_QUESTIONS } from '@online-classes/contract';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { memo } from 'react';
import { useFieldArray, useFormState } from 'react-hook-form';
import { useStrings } from '../../../core/i18n/catalogue';
import { Badge, Button, Card, Heading, IconButton, ListRow, Row, Section, useFeedback } from '../../../ui';
import type { Form } from '../../../ui/form';
import { UploadRows } from '../../files/UploadRows';
import type { Uploads } from '../../files/useUploads';
import { examStrings } from '../strings';
import { QuestionEditor } from './QuestionEditor';
import { builderStrings } from './strings';
import { blankQuestion, type BuilderValues, QUESTIONS } from './values';

const PREVIEW_LENGTH = 110;

interface Props {
  form: Form<BuilderValues>;
  locked: boolean;
  uploads: Uploads;
  open: number;
  onOpen: (index: number) => void;
}

const Folded = memo(function Folded({
  index,
  text,
  invalid,
  onOpen,
}: {
  index: number;
  text: string;
  invalid: boolean;
  onOpen: Props['onOpen'];
}) {
  const t = useStrings(builderStrings);
  return (
    <Card padding="none">
      <ListRow
        title={useStrings(examStrings).question(index + 1)}
        caption={text.length > PREVIEW_LENGTH ? `${text.slice(0, PREVIEW_LENGTH)}…` : text || t.notWritten}
        badge={invalid && <Badge tone="danger" label={t.needsAttention} />}
        onPress={() => onOpen(index)}
      />
    </Card>
  );
});

/** One question is open at a time, which keeps a paper of hundreds quick to type in. */
export function Questions({ form, locked, uploads, open, onOpen }: Props) {
  const t = useStrings(builderStrings);
  const { question: numbered } = useStrings(examStrings);
  const { confirm } = useFeedback();
  const { control, getValues } = form.fields;
  const list = useFieldArray({ control, name: QUESTIONS });
  const errors = useFormState({ control }).errors.details?.sections?.[0]?.questions;
  const questions = getValues(QUESTIONS);
  const last = list.fields.length - 1;

  function add() {
    list.append(blankQuestion(getValues(`${QUESTIONS}.${last}.marks`)), { shouldFocus: false });
    onOpen(last + 1);
  }
  function moveTo(index: number) {
    list.move(open, index);
    onOpen(index);
  }
  async function remove() {
    if (
      getValues(`${QUESTIONS}.${open}.text`) &&
      !(await confirm({ ...t.removeQuestion, destructive: true }))
    )
      return;
    list.remove(open);
    onOpen(Math.min(open, last - 1));
  }

  const controls = !locked && (
    <Row gap="none">
      <IconButton icon={ArrowUp} label={t.moveUp} disabled={open === 0} onPress={() => moveTo(open - 1)} />
      <IconButton
        icon={ArrowDown}
        label={t.moveDown}
        disabled={open === last}
        onPress={() => moveTo(open + 1)}
      />
      <IconButton icon={Trash} label={t.remove} disabled={last === 0} onPress={remove} />
    </Row>
  );

  return (
    <Section title={t.questions}>
      {list.fields.map(({ id }, index) =>
        index === open ? (
          <Card key={id} gap="lg">
            <Row justify="between">
              <Heading level={3} variant="strong">
                {numbered(index + 1)}
              </Heading>
              {controls}
            </Row>
            <QuestionEditor
              key={index}
              form={form}
              uploads={uploads}
              index={index}
              autoFocus={index > 0 && !questions[index]?.text}
            />
          </Card>
        ) : (
          <Folded
            key={id}
            index={index}
            text={questions[index]?.text ?? ''}
            invalid={Boolean(errors?.[index])}
            onOpen={onOpen}
          />
        ),
      )}
      <UploadRows uploads={uploads} />
      {!locked && (
        <Button
          kind="secondary"
          icon={Plus}
          label={t.add}
          disabled={list.fields.length >= MAX_QUESTIONS}
          onPress={add}
        />
      )}
    </Section>
  );
}
