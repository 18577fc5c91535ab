import { SECOND } from '@online-classes/contract';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useAccount, useFromClock } from '../../../core/context';
import { useStrings } from '../../../core/i18n/catalogue';
import { useGo } from '../../../core/routes';
import {
  Button,
  Card,
  Columns,
  Dialog,
  EmptyState,
  Heading,
  LoadedScreen,
  RefusedNotice,
  Row,
  Screen,
  Stack,
  Text,
  useWide,
} from '../../../ui';
import { useExam } from '../queries';
import { examStrings } from '../strings';
import { giveAnswer, handIn, useAnswers } from './answerQueue';
import { Palette } from './Palette';
import { QuestionCard } from './QuestionCard';
import { type StoredSitting, useHandedIn, usePosition } from './sitting';
import { SaveStatus, TICK_MS, Timer } from './Status';
import { attemptStrings } from './strings';
import { useSitting } from './useSitting';

interface Props {
  examId: string;
  sitting: StoredSitting;
}

function Paper({ examId, sitting: { attemptId, title, deadlineAt, sections } }: Props) {
  const t = useStrings(attemptStrings);
  const account = useAccount();
  const wide = useWide();
  const [dialog, setDialog] = useState<'palette' | 'submit'>();
  const [position, moveTo] = usePosition(examId);
  const { standing, unconfirmed, entries } = useAnswers(examId);

  const questions = useMemo(
    () =>
      sections.flatMap(({ marking, questions: own }) => own.map((question) => ({ ...question, marking }))),
    [sections],
  );
  const question = questions[position];
  const answered = questions.map(({ id }) => Boolean(standing.get(id)?.response));
  const close = () => setDialog(undefined);
  const pick = useCallback(
    (index: number) => {
      moveTo(index);
      setDialog(undefined);
    },
    [moveTo],
  );

  const palette = <Palette answered={answered} position={position} onPick={pick} />;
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
          <Row wrap justify="between" gap="xs">
            <Heading variant="strong" aria-live="polite">
              {t.position(position + 1, questions.length)}
            </Heading>
            <SaveStatus unconfirmed={unconfirmed} />
          </Row>
          {question && (
            <QuestionCard
              question={question}
              response={standing.get(question.id)?.response ?? null}
              onAnswer={(response) => giveAnswer(account, { examId, attemptId }, question.id, response)}
            />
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
        <Dialog
          title={t.submitTitle}
          onClose={close}
          actions={
            <>
              <Button kind="quiet" label={t.keepWriting} onPress={close} />
              <Button label={t.submitNow} onPress={() => handIn(account, { examId, attemptId })} />
            </>
          }
        >
          <Text>{t.submitDetail(answered.filter(Boolean).length, questions.length)}</Text>
        </Dialog>
      )}
    </Screen>
  );
}

/** It only waits, since only the server ends an attempt. If the device's reckoning was wrong, the paper comes back. */
function TimeUp({ examId, sitting }: Props) {
  const t = useStrings(attemptStrings);
  useExam(examId, 3 * SECOND);
  return (
    <Screen title={sitting.title} width="form">
      <EmptyState title={t.timeUp} detail={t.timeUpDetail}>
        <SaveStatus unconfirmed={useAnswers(examId).unconfirmed} />
      </EmptyState>
    </Screen>
  );
}

function Attempt(props: Props) {
  const timeIsUp = useFromClock(TICK_MS, (now) => now >= Date.parse(props.sitting.deadlineAt));
  return timeIsUp ? <TimeUp {...props} /> : <Paper {...props} />;
}

export function AttemptScreen({ id }: { id: string }) {
  const { oneTest } = useStrings(examStrings);
  const go = useGo();
  const exam = useExam(id);
  const sitting = useSitting(id, exam.data);
  const state = exam.data?.attempt?.state ?? 'in_progress';
  const nothingToWrite = useHandedIn(id) || state !== 'in_progress' || sitting.neverStarted;

  useEffect(() => {
    if (nothingToWrite) go.instead('Exam', { id });
  }, [nothingToWrite, go, id]);
  if (nothingToWrite) return null;

  return (
    <LoadedScreen title={oneTest} reading={exam.data ? sitting : { ...exam, data: sitting.data }}>
      {(stored) => <Attempt examId={id} sitting={stored} />}
    </LoadedScreen>
  );
}
