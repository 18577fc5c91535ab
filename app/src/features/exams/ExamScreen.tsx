import { deadlineFor, type Exam, exams, isStaff, MINUTE, SECOND } from '@online-classes/contract';
import { useEffect } from 'react';
import { useAccount, useNow, useUser } from '../../core/context';
import { useStrings } from '../../core/i18n/catalogue';
import { useFormat } from '../../core/i18n/format';
import { useGo } from '../../core/routes';
import { Button, LoadedScreen, Notice, Screen } from '../../ui';
import { forgetSitting, openSitting, useConfirmedAnswers, useHandedIn } from './attempt/sitting';
import { ExamFacts } from './ExamFacts';
import { Oversight } from './oversight/Oversight';
import { useExam } from './queries';
import { ResultPage } from './result/ResultPage';
import { studentStage } from './stage';
import { examStrings } from './strings';

function Instructions({ exam }: { exam: Exam }) {
  const t = useStrings(examStrings);
  const format = useFormat();
  const go = useGo();
  const account = useAccount();
  const now = useNow(SECOND);
  // The device knows that it has started even when its cached copy of the test is from just before.
  const stage = useConfirmedAnswers(exam.id) ? 'writing' : studentStage(exam, now);
  const timeAllowed = Date.parse(deadlineFor(exam, now)) - Date.parse(now);
  const fullMinutes = exam.durationMin + exam.extraMin;
  // The attempt gives this place back when it ends, so the history holds the test once, also after a reload.
  const enter = () => go.instead('Attempt', { id: exam.id });

  async function start() {
    await openSitting(account, exam.id);
    void account.refresh(exams);
    enter();
  }

  const action =
    stage === 'writing' ? (
      <Button label={t.resume} onPress={enter} />
    ) : (
      <Button label={t.start} disabled={stage !== 'open'} onPress={start} />
    );
  return (
    <Screen
      title={exam.title}
      subtitle={format.few(exam.batchNames)}
      width="form"
      actions={stage !== 'absent' && action}
    >
      {stage === 'open' && timeAllowed < fullMinutes * MINUTE && (
        <Notice
          tone="warning"
          text={t.shortOfTime(
            format.time(exam.closesAt),
            format.wait(timeAllowed),
            format.minutes(fullMinutes),
          )}
        />
      )}
      <ExamFacts exam={exam} />
      {!exam.onPaper && <Notice text={stage === 'absent' ? t.missed : t.rules} />}
    </Screen>
  );
}

function StudentExam({ exam }: { exam: Exam }) {
  const account = useAccount();
  const handedIn = useHandedIn(exam.id);
  const finished = exam.attempt !== null && exam.attempt.state !== 'in_progress';
  useEffect(() => {
    if (finished) void forgetSitting(account, exam.id);
  }, [account, exam.id, finished]);
  return finished || handedIn ? <ResultPage exam={exam} /> : <Instructions exam={exam} />;
}

export function ExamScreen({ id }: { id: string }) {
  const staff = isStaff(useUser());
  return (
    <LoadedScreen title={useStrings(examStrings).oneTest} reading={useExam(id)}>
      {(exam) => (staff ? <Oversight exam={exam} /> : <StudentExam exam={exam} />)}
    </LoadedScreen>
  );
}
