import {
  allTexts,
  type AnalysedQuestion,
  type Analysis,
  exams,
  type KeyedQuestion,
  questionsOf,
  type ReplyOf,
} from '@online-classes/contract';
import { sortBy } from 'es-toolkit';
import { useState } from 'react';
import { useStrings } from '../../../core/i18n/catalogue';
import { useRead } from '../../../core/queries';
import {
  Badge,
  Button,
  Card,
  Heading,
  InParts,
  Loaded,
  Notice,
  Row,
  Screen,
  Spinner,
  Text,
} from '../../../ui';
import { useExam } from '../queries';
import { Solved } from '../question/Solved';
import { resultStrings } from '../result/strings';
import { examStrings } from '../strings';
import { WithFormulas } from '../text/Formula';
import { useTypeset } from '../text/useTypeset';
import { CorrectionDialog } from './CorrectionDialog';
import { Spread } from './Spread';
import { oversightStrings } from './strings';

interface Props {
  examId: string;
  paper: ReplyOf<typeof exams.paper>;
  sat: number;
  counted: AnalysedQuestion & { question: KeyedQuestion; number: number };
}

function Analysed({
  examId,
  paper,
  sat,
  counted: { question, number, optionCounts, answered, correct, doubt },
}: Props) {
  const t = useStrings(oversightStrings);
  const { verdicts } = useStrings(resultStrings);
  const [correcting, setCorrecting] = useState(false);
  const manages = useRead(exams.progress, { params: { id: examId } }).data?.manages;
  const { formulas, isLoading } = useTypeset(allTexts([question]));
  return (
    <Card>
      <Row wrap justify="between">
        <Heading variant="strong">{useStrings(examStrings).question(number)}</Heading>
        {question.ruling && <Badge tone="accent" label={verdicts[question.ruling]} />}
        {manages && (
          <Button
            kind="secondary"
            label={t.correct}
            spokenLabel={t.correctQuestion(number)}
            onPress={() => setCorrecting(true)}
          />
        )}
      </Row>
      <Text variant="caption">{t.howAnswered(correct, answered, sat - answered)}</Text>
      {doubt && <Notice tone="warning" text={t.doubt(doubt.gaveIt, doubt.of, doubt.answer)} />}
      <WithFormulas formulas={formulas}>
        {isLoading ? <Spinner /> : <Solved question={question} notes={optionCounts.map(t.choseIt)} />}
      </WithFormulas>
      {correcting && (
        <CorrectionDialog {...{ examId, paper, question, number }} onClose={() => setCorrecting(false)} />
      )}
    </Card>
  );
}

/** Questions whose key is in doubt come first. */
const Questions = ({ examId, analysis }: { examId: string; analysis: Analysis }) => (
  <Loaded reading={useRead(exams.paper, { params: { id: examId } }, { gcTime: 0 })}>
    {(paper) => {
      const all = questionsOf(paper.details.sections).flatMap((question, index) => {
        const counted = analysis.questions[index];
        return counted ? { ...counted, question, number: index + 1 } : [];
      });
      return (
        <InParts items={sortBy(all, [({ doubt }) => (doubt ? 0 : 1)])}>
          {(counted) => <Analysed key={counted.id} {...{ examId, paper, counted }} sat={analysis.sat} />}
        </InParts>
      );
    }}
  </Loaded>
);

export function AnalysisScreen({ id }: { id: string }) {
  const t = useStrings(oversightStrings);
  const exam = useExam(id).data;
  return (
    <Screen title={t.analysis} subtitle={exam?.title} width="form">
      <Loaded reading={useRead(exams.analysis, { params: { id } }, { staleTime: 0 })}>
        {(analysis) => (
          <>
            <Spread spread={analysis.spread} />
            {exam?.onPaper === false && <Questions examId={id} analysis={analysis} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
