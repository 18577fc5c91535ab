import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useCallback, useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useAccount } from '../../../core/context';
import { useStrings } from '../../../core/i18n/catalogue';
import {
  Button,
  Card,
  Chips,
  Columns,
  Dialog,
  Heading,
  RefusedNotice,
  Row,
  Screen,
  Stack,
  useWide,
} from '../../../ui';
import { PdfReader } from '../../files/PdfReader';
import { examStrings } from '../strings';
import { WithFormulas } from '../text/Formula';
import { giveAnswer, handIn, useAnswers } from './answerQueue';
import { Palette, stateOf } from './Palette';
import { useMarkedForReview, useVisits } from './progress';
import { QuestionCard } from './QuestionCard';
import { type StoredSitting, usePosition } from './sitting';
import { SaveStatus, Timer } from './Status';
import { attemptStrings } from './strings';
import { Summary } from './Summary';

export interface PaperProps {
  examId: string;
  sitting: StoredSitting;
}

export function Paper({
  examId,
  sitting: { attemptId, title, deadlineAt, sections, formulas, pdfId },
}: PaperProps) {
  const t = useStrings(attemptStrings);
  const account = useAccount();
  const wide = useWide();
  const { height } = useWindowDimensions();
  const { section: sectionNumber } = useStrings(examStrings);
  const [dialog, setDialog] = useState<'palette' | 'submit'>();
  const [position, moveTo] = usePosition(examId);
  const { standing, unconfirmed, entries } = useAnswers(examId);

  const questions = useMemo(
    () =>
      sections.flatMap(({ marking, questions: own }) => own.map((question) => ({ ...question, marking }))),
    [sections],
  );
  const question = questions[position];
  const { visited, countNow } = useVisits(examId, question?.id ?? '');
  const { marked, toggleMark } = useMarkedForReview(examId);

  const overview = sections.map((section, index) => ({
    title: section.title || sectionNumber(index + 1),
    first: questions.findIndex(({ id }) => id === section.questions[0]?.id),
    states: section.questions.map(({ id }) =>
      stateOf({
        visited: id in visited,
        answered: Boolean(standing.get(id)?.response),
        marked: marked.includes(id),
      }),
    ),
  }));
  const sectionStart = Math.max(...overview.map(({ first }) => (first <= position ? first : 0)));
  const close = () => setDialog(undefined);
  const pick = useCallback(
    (index: number) => {
      moveTo(index);
      setDialog(undefined);
    },
    [moveTo],
  );

  const palette = <Palette sections={overview} position={position} onPick={pick} />;
  const submitButton = <Button kind="secondary" label={t.submit} onPress={() => setDialog('submit')} />;
  const isLast = position === questions.length - 1;
  const footer = (
    <>
      <Button
        kind="neutral"
        icon={ArrowLeft}
        iconOnly={!wide}
        label={t.previous}
        disabled={position === 0}
        onPress={() => moveTo(position - 1)}
      />
      {!wide && (
        <Button
          kind="neutral"
          icon={LayoutGrid}
          iconOnly
          label={t.palette}
          onPress={() => setDialog('palette')}
        />
      )}
      <Button
        label={isLast ? t.finish : t.next}
        onPress={() => (isLast ? setDialog('submit') : moveTo(position + 1))}
      />
    </>
  );

  return (
    <Screen
      title={title}
      status={<Timer deadlineAt={deadlineAt} />}
      actions={submitButton}
      footer={footer}
      page={position}
    >
      <RefusedNotice entries={entries} lead={t.refused} />
      <Columns weights={[2.4, 1]}>
        <Stack>
          {sections.length > 1 && (
            <Chips
              label={t.sections}
              choices={Object.fromEntries(overview.map((section) => [section.first, section.title]))}
              value={String(sectionStart)}
              onChange={(first) => moveTo(Number(first))}
            />
          )}
          {pdfId ? (
            <Card padding="none" gap="none" style={{ height: Math.max(300, height - 400) }}>
              <PdfReader key={pdfId} file={{ id: pdfId }} title={title} />
            </Card>
          ) : null}
          <Row wrap justify="between" gap="xs">
            <Heading variant="strong" aria-live="polite">
              {t.position(position + 1, questions.length)}
            </Heading>
            <SaveStatus unconfirmed={unconfirmed} />
          </Row>
          {question && (
            <WithFormulas formulas={formulas}>
              <QuestionCard
                question={question}
                inPdf={Boolean(pdfId)}
                response={standing.get(question.id)?.response ?? null}
                marked={marked.includes(question.id)}
                onToggleMark={() => toggleMark(question.id)}
                onAnswer={(response) => {
                  countNow();
                  giveAnswer(account, { examId, attemptId }, question.id, response);
                }}
              />
            </WithFormulas>
          )}
        </Stack>
        {wide && <Card>{palette}</Card>}
      </Columns>
      {dialog === 'palette' && (
        <Dialog title={t.palette} onClose={close} actions={submitButton}>
          {palette}
        </Dialog>
      )}
      {dialog === 'submit' && (
        <Summary
          sections={overview}
          onClose={close}
          onSubmit={() => {
            countNow();
            handIn(account, { examId, attemptId });
          }}
        />
      )}
    </Screen>
  );
}
