import { classes, type Participant, SECOND } from '@online-classes/contract';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useAccount } from '../../../core/context';
import { useStrings } from '../../../core/i18n/catalogue';
import { commonStrings } from '../../../core/i18n/common';
import { usePages } from '../../../core/queries';
import { Button, Dialog, EmptyLine, List, ListRow, Paged, SearchInput, useWide } from '../../../ui';
import { liveStrings } from './strings';

/** Joins are not announced, so the list is read again for as long as it is open. */
const FRESH = { staleTime: 0, gcTime: 0, refetchInterval: 5 * SECOND };

function Students({ classId: id }: { classId: string }) {
  const t = useStrings(liveStrings);
  const common = useStrings(commonStrings);
  const { write } = useAccount();
  const [search, setSearch] = useState<string>();
  const students = usePages(classes.participants, { params: { id }, query: { search } }, FRESH);

  const rowOf = ({ id: studentId, name, removed }: Participant) => (
    <ListRow
      key={studentId}
      title={name}
      caption={removed ? t.isRemoved : undefined}
      trailing={
        <Button
          kind={removed ? 'neutral' : 'danger'}
          label={removed ? t.letBack : t.remove}
          spokenLabel={removed ? t.letBackNamed(name) : t.removeNamed(name)}
          onPress={() =>
            write(classes.setRemoved, { params: { id, studentId }, body: { removed: !removed } })
          }
        />
      }
    />
  );

  return (
    <>
      <SearchInput label={t.searchStudents} onSearch={setSearch} />
      <Paged pages={students} empty={<EmptyLine text={search ? common.noMatches : t.noStudents} />}>
        {(items) => <List>{items.map(rowOf)}</List>}
      </Paged>
    </>
  );
}

export function ParticipantsButton({ classId, count }: { classId: string; count: number }) {
  const t = useStrings(liveStrings);
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        kind="secondary"
        icon={Users}
        label={useWide() ? t.participants(count) : String(count)}
        spokenLabel={t.participants(count)}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Dialog title={t.students} onClose={() => setOpen(false)}>
          <Students classId={classId} />
        </Dialog>
      )}
    </>
  );
}
