import { SECOND } from '@online-classes/contract';
import { useEffect } from 'react';
import { useFromClock } from '../../../core/context';
import { useStrings } from '../../../core/i18n/catalogue';
import { useGo } from '../../../core/routes';
import { EmptyState, LoadedScreen, Screen } from '../../../ui';
import { useExam } from '../queries';
import { examStrings } from '../strings';
import { useAnswers } from './answerQueue';
import { Paper, type PaperProps } from './Paper';
import { useHandedIn } from './sitting';
import { SaveStatus, TICK_MS } from './Status';
import { attemptStrings } from './strings';
import { useSitting } from './useSitting';

/** It only waits, since only the server ends an attempt. If the device's reckoning was wrong, the paper comes back. */
function TimeUp({ examId, sitting }: PaperProps) {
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

function Attempt(props: PaperProps) {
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
