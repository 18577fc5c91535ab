import {
  allTexts,
  isBlank,
  type KeyedQuestion,
  type KeyedSection,
  MAX_QUESTIONS,
  type PaperWarning,
} from '@online-classes/contract';
import { chunk, isEqual } from 'es-toolkit';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactNode } from 'react';
import { useStrings } from '../../../core/i18n/catalogue';
import { Badge, Button, Card, Chips, Heading, IconButton, Row, Text, useFeedback } from '../../../ui';
import { hasKey } from '../question/KeyInput';
import { Solved } from '../question/Solved';
import { examStrings } from '../strings';
import { WithFormulas } from '../text/Formula';
import { useTypeset } from '../text/useTypeset';
import { countBefore } from './layout';
import { QuestionEditor } from './QuestionEditor';
import { builderStrings } from './strings';
import { type Editing, usePaper } from './usePaper';
import { blankQuestion, isWritten } from './values';
import { unanswered, Warnings } from './Warnings';

const PAGE_SIZE = 25;

export const needsAttention = (question: KeyedQuestion, warnings?: PaperWarning[]) =>
  unanswered(question, warnings).length > 0 ||
  (isWritten(question) && (!hasKey(question) || [question, ...question.options].some(isBlank)));

// The form hands out fresh copies at every keystroke, so they are compared by value.
const Folded = memo(function Folded({ question }: { question: KeyedQuestion }) {
  const t = useStrings(builderStrings);
  return isWritten(question) ? <Solved question={question} /> : <Text muted>{t.notWritten}</Text>;
}, isEqual);

interface Props extends Editing {
  section: KeyedSection;
  open: KeyedQuestion;
  /** Shown under the open question, once that is out of sight of the top. */
  whatNext: ReactNode;
  onOpen: (id: string | undefined) => void;
}

/** A page of a section's questions as students will see them. One is open for editing, which keeps typing quick. */
export function QuestionList({ section, open, whatNext, onOpen, ...editing }: Props) {
  const t = useStrings(builderStrings);
  const { question: numbered } = useStrings(examStrings);
  const { confirm } = useFeedback();
  const paper = usePaper(editing.form);
  const sectionIndex = paper.sections.findIndex(({ id }) => id === section.id);
  const before = countBefore(paper.sections, sectionIndex);
  const { questions } = section;
  const place = questions.indexOf(open);

  const pages = chunk(
    questions.map((question, index) => ({ question, index, number: before + index + 1 })),
    PAGE_SIZE,
  );
  const pageIndex = Math.floor(place / PAGE_SIZE);
  const page = pages[pageIndex] ?? [];
  const { formulas } = useTypeset(
    allTexts(page.map(({ question }) => question).filter((each) => each !== open)),
  );
  const others = questions.filter((each) => each !== open);

  function add() {
    const question = blankQuestion(questions.at(-1));
    paper.changeQuestionsOf(section.id, (all) => [...all, question]);
    onOpen(question.id);
  }
  const moveTo = (index: number) => {
    paper.changeQuestionsOf(section.id, () => [...others.slice(0, index), open, ...others.slice(index)]);
    onOpen(open.id);
  };
  async function remove() {
    if (isWritten(open) && !(await confirm({ ...t.removeQuestion, destructive: true }))) return;
    paper.changeQuestionsOf(section.id, (all) => all.filter(({ id }) => id !== open.id));
    onOpen((others[place] ?? others.at(-1))?.id);
  }

  const controls = !editing.locked && (
    <Row gap="none">
      <IconButton icon={ArrowUp} label={t.moveUp} disabled={place === 0} onPress={() => moveTo(place - 1)} />
      <IconButton
        icon={ArrowDown}
        label={t.moveDown}
        disabled={place === others.length}
        onPress={() => moveTo(place + 1)}
      />
      <IconButton icon={Trash} label={t.remove} disabled={others.length === 0} onPress={remove} />
    </Row>
  );

  return (
    <WithFormulas formulas={formulas}>
      {pages.length > 1 && (
        <Chips
          label={t.questions}
          choices={Object.fromEntries(
            pages.map((each, index) => [index, `${each[0]?.number ?? 0}–${each.at(-1)?.number ?? 0}`]),
          )}
          value={String(pageIndex)}
          onChange={(index) => onOpen(questions[Number(index) * PAGE_SIZE]?.id)}
        />
      )}
      {page.map(({ question, index, number }) => (
        <Card key={question.id}>
          <Row justify="between" gap="xs">
            <Heading level={3} variant="strong">
              {numbered(number)}
            </Heading>
            {question === open ? (
              controls
            ) : (
              <Row gap="xs">
                {needsAttention(question) && (
                  <Badge tone="danger" label={hasKey(question) ? t.needsAttention : t.noKey} />
                )}
                <IconButton
                  icon={Pencil}
                  label={t.editQuestion(number)}
                  onPress={() => onOpen(question.id)}
                />
              </Row>
            )}
          </Row>
          <Warnings
            warnings={unanswered(question, paper.warnings[question.id])}
            onDismiss={() => paper.dismissWarnings(question.id)}
          />
          {question === open ? (
            <QuestionEditor
              key={`${sectionIndex}/${index}`}
              {...editing}
              question={question}
              path={`details.sections.${sectionIndex}.questions.${index}`}
              autoFocus={index > 0 || editing.form.failure !== undefined}
            />
          ) : (
            <Folded question={question} />
          )}
          {question === open && index > 0 && whatNext}
        </Card>
      ))}
      {!editing.locked && (
        <Button
          kind="secondary"
          icon={Plus}
          label={t.add}
          disabled={paper.questions.length >= MAX_QUESTIONS}
          onPress={add}
        />
      )}
    </WithFormulas>
  );
}
