import { type Exam, exams, SECOND, toInstant } from '@online-classes/contract';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Trash from 'lucide-react-native/icons/trash';
import { useAccount, useFromClock } from '../../../core/context';
import { useStrings } from '../../../core/i18n/catalogue';
import { commonStrings } from '../../../core/i18n/common';
import { useFormat } from '../../../core/i18n/format';
import { usePages, useRead } from '../../../core/queries';
import { useGo } from '../../../core/routes';
import { Button, Columns, Notice, Row, Screen, Stack, Stat, useFeedback } from '../../../ui';
import { ExamFacts } from '../ExamFacts';
import { staffStage } from '../stage';
import { LateDeliveries } from './LateDeliveries';
import { RankList } from './RankList';
import { oversightStrings } from './strings';

/** A test as its teacher sees it, from draft to released results. */
export function Oversight({ exam }: { exam: Exam }) {
  const t = useStrings(oversightStrings);
  const common = useStrings(commonStrings);
  const format = useFormat();
  const go = useGo();
  const { call, write, refresh } = useAccount();
  const { confirm } = useFeedback();
  const stage = useFromClock(SECOND, (now) => staffStage(exam, toInstant(now)));

  const params = { id: exam.id };
  const whileRunning = {
    staleTime: 0,
    refetchInterval: (stage === 'open' || stage === 'closed') && 5 * SECOND,
  };
  const progress = useRead(exams.progress, { params }, whileRunning).data;
  const ranks = usePages(exams.ranks, { params, query: {} }, whileRunning);
  const writing = progress?.writing ?? 0;

  async function close() {
    if (await confirm({ ...t.closeQuestion(writing), destructive: true }))
      await write(exams.close, { params });
  }
  async function release() {
    const { questions } = await call(exams.analysis, { params });
    const doubted = questions.flatMap(({ doubt }, index) => (doubt ? index + 1 : []));
    if (await confirm(doubted.length > 0 ? t.releaseInDoubt(doubted) : t.releaseQuestion))
      await write(exams.release, { params });
    else if (doubted.length > 0) go.to('ExamAnalysis', params);
  }
  async function remove() {
    if (!(await confirm({ ...t.removeQuestion, destructive: true }))) return;
    await call(exams.remove, { params });
    go.section('Exams');
    await refresh(exams);
  }

  const actions = progress?.manages !== false && (
    <>
      <Button
        kind="secondary"
        label={common.edit}
        onPress={() => go.to(exam.onPaper ? 'MarkSheet' : 'EditExam', params)}
      />
      {stage === 'open' || writing > 0 ? (
        <Button label={t.close} onPress={close} />
      ) : (
        stage === 'closed' && <Button label={t.release} onPress={release} />
      )}
    </>
  );

  return (
    <Screen title={exam.title} subtitle={format.few(exam.batchNames)} actions={actions}>
      <Columns weights={[1, 1.9]}>
        <Stack>
          <ExamFacts exam={exam} />
          {progress && progress.sat + writing > 0 && (
            <>
              <Row wrap>
                <Stat label={exam.onPaper ? t.satOnPaper : t.sat} value={String(progress.sat)} />
                {stage !== 'released' && <Stat label={t.writing} value={String(writing)} />}
              </Row>
              <Row wrap>
                <Stat label={t.average} value={format.number(progress.average)} />
                <Stat label={t.top} value={format.number(progress.top)} />
              </Row>
              {progress.sat > 0 && (
                <Button
                  kind="secondary"
                  icon={ChartColumn}
                  label={t.analysis}
                  onPress={() => go.to('ExamAnalysis', params)}
                />
              )}
            </>
          )}
          {progress?.manages && progress.sat === 0 && writing === 0 && (
            <Button kind="quiet" icon={Trash} label={t.remove} onPress={remove} />
          )}
        </Stack>
        <Stack gap="xl">
          <LateDeliveries examId={exam.id} />
          {stage === 'draft' ? (
            <Notice text={exam.onPaper ? t.noMarksYet : t.draftNotice} />
          ) : (
            <RankList exam={exam} pages={ranks} closed={stage === 'closed' || stage === 'released'} />
          )}
        </Stack>
      </Columns>
    </Screen>
  );
}
