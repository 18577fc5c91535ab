import { batches, type Group, GroupDetails } from '@online-classes/contract';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useAccount } from '../../core/context';
import { useStrings } from '../../core/i18n/catalogue';
import { usePages, useSearch } from '../../core/queries';
import { Button, EmptyLine, IconButton, List, ListRow, Paged, Section, useFeedback } from '../../ui';
import { FormDialog, MultiPickerField, TextField, useForm, useIdOf } from '../../ui/form';
import { batchStrings } from './strings';

function GroupDialog({ batchId, group, onClose }: { batchId: string; group?: Group; onClose: () => void }) {
  const t = useStrings(batchStrings);
  const { write } = useAccount();
  const roster = useSearch(batches.students, { params: { id: batchId }, query: {} });
  const id = useIdOf(group);
  const { name = '', students = [] } = group ?? {};
  const form = useForm({
    schema: GroupDetails,
    initial: { batchId, name, studentIds: students.map((student) => student.id) },
    refusals: { name_taken: 'name' },
    onSubmit: (body) => write(batches.saveGroup, { params: { id }, body }).then(onClose),
  });
  return (
    <FormDialog title={group ? t.editGroup : t.newGroup} form={form} onClose={onClose}>
      <TextField form={form} name="name" label={t.groupName} autoFocus={!group} />
      <MultiPickerField
        form={form}
        name="studentIds"
        label={t.students}
        hint={t.groupStudentsHint}
        options={roster}
        initial={students}
        captionOf={({ groupName }) => groupName ?? undefined}
      />
    </FormDialog>
  );
}

export function Groups({ batchId, editable }: { batchId: string; editable: boolean }) {
  const t = useStrings(batchStrings);
  const { write } = useAccount();
  const { confirm } = useFeedback();
  const [editing, setEditing] = useState<{ group?: Group }>();

  async function remove({ id, name }: Group) {
    if (await confirm({ ...t.removeGroupQuestion(name), destructive: true }))
      await write(batches.removeGroup, { params: { id } });
  }

  const controlsOf = (group: Group) => ({
    onPress: () => setEditing({ group }),
    trailing: <IconButton icon={Trash} label={t.removeNamed(group.name)} onPress={() => remove(group)} />,
  });

  return (
    <Section
      title={t.groups}
      action={
        editable && <Button kind="quiet" icon={Plus} label={t.newGroup} onPress={() => setEditing({})} />
      }
    >
      <Paged
        pages={usePages(batches.groups, { params: { id: batchId }, query: {} })}
        empty={<EmptyLine text={t.noGroups} />}
      >
        {(groups) => (
          <List>
            {groups.map((group) => (
              <ListRow
                key={group.id}
                title={group.name}
                caption={t.studentCount(group.students.length)}
                {...(editable && controlsOf(group))}
              />
            ))}
          </List>
        )}
      </Paged>
      {editing && (
        <GroupDialog batchId={batchId} group={editing.group} onClose={() => setEditing(undefined)} />
      )}
    </Section>
  );
}
