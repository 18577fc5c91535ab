import { type ImportedPaper, KeyedQuestion, papers, type ReplyOf } from '@online-classes/contract';
import { xorBy } from 'es-toolkit';
import { useState } from 'react';
import { v4 as newId } from 'uuid';
import { useStrings } from '../../../core/i18n/catalogue';
import { commonStrings } from '../../../core/i18n/common';
import { facts } from '../../../core/i18n/format';
import { useSearch } from '../../../core/queries';
import { Button, Dialog, Paged, Row, SearchInput, Stack, Text } from '../../../ui';
import { Tick } from '../../../ui/form';
import { QuestionPictures } from '../question/QuestionPictures';
import { WithFormulas } from '../text/Formula';
import { RichText } from '../text/RichText';
import { useTypeset } from '../text/useTypeset';
import { importStrings } from './importStrings';

type Found = ReplyOf<typeof papers.questions>['items'][number];

const keyOf = ({ examId, id }: Found) => examId + id;

/** A reused question is a copy, so correcting it changes no earlier test. */
export function ReuseDialog({
  room,
  onChosen,
  onClose,
}: {
  room: number;
  onChosen: (paper: ImportedPaper) => void;
  onClose: () => void;
}) {
  const t = useStrings(importStrings);
  const common = useStrings(commonStrings);
  const { pages, search, setSearch } = useSearch(papers.questions, { query: { limit: 20 } });
  const [chosen, setChosen] = useState<Found[]>([]);
  const { formulas } = useTypeset(pages.data?.map(({ text }) => text) ?? []);

  function add() {
    const questions = chosen.map((found) => ({
      ...KeyedQuestion.parse(found),
      id: newId(),
      ruling: null,
      numberInFile: null,
      section: '',
      warnings: [],
    }));
    onChosen({ questions, warnings: [] });
  }

  return (
    <Dialog
      title={t.reuse}
      onClose={onClose}
      actions={
        <Button
          label={t.addChosen(chosen.length)}
          disabled={chosen.length === 0 || chosen.length > room}
          onPress={add}
        />
      }
    >
      <SearchInput label={t.findQuestions} onSearch={setSearch} />
      <WithFormulas formulas={formulas}>
        <Paged pages={pages} empty={<Text muted>{search ? common.noMatches : common.nothingToChoose}</Text>}>
          {(items) =>
            items.map((found) => (
              <Row key={keyOf(found)} gap="xs" style={{ alignItems: 'flex-start' }}>
                <Tick
                  role="checkbox"
                  label={found.text || found.examTitle}
                  hideLabel
                  checked={chosen.some((each) => keyOf(each) === keyOf(found))}
                  onPress={() => setChosen(xorBy(chosen, [found], keyOf))}
                />
                <Stack grow gap="xs">
                  <RichText text={found.text} />
                  <QuestionPictures pictures={found.pictures} small />
                  <Text variant="caption">{facts(found.examTitle, found.subject, found.chapter)}</Text>
                </Stack>
              </Row>
            ))
          }
        </Paged>
      </WithFormulas>
    </Dialog>
  );
}
