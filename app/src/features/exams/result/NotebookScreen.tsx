import { exams } from '@online-classes/contract';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useStrings } from '../../../core/i18n/catalogue';
import { facts, useFormat } from '../../../core/i18n/format';
import { usePages } from '../../../core/queries';
import { useGo } from '../../../core/routes';
import { Badge, EmptyState, List, ListRow, Paged, Screen, Text, Tile } from '../../../ui';
import { examStrings } from '../strings';
import { resultStrings } from './strings';

export function NotebookScreen() {
  const t = useStrings(resultStrings);
  const format = useFormat();
  const go = useGo();
  return (
    <Screen title={useStrings(examStrings).notebook} width="form">
      <Text muted>{t.notebookHint}</Text>
      <Paged
        pages={usePages(exams.notebook, { query: { limit: 10 } })}
        empty={<EmptyState {...t.emptyNotebook} />}
      >
        {(attempts) => (
          <List>
            {attempts.map(({ id, title, startedAt, left, mastered }) => (
              <ListRow
                key={id}
                leading={<Tile icon={NotebookPen} />}
                title={title}
                caption={facts(format.day(startedAt), mastered > 0 && t.putRight(mastered))}
                badge={
                  <Badge
                    tone={left > 0 ? 'warning' : 'success'}
                    label={left > 0 ? t.left(left) : t.nothingLeft}
                  />
                }
                onPress={() => go.to(left > 0 ? 'Practice' : 'Review', { id })}
              />
            ))}
          </List>
        )}
      </Paged>
    </Screen>
  );
}
