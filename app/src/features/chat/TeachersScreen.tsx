import type { Person } from '@online-classes/contract';
import { useStrings } from '../../core/i18n/catalogue';
import { facts } from '../../core/i18n/format';
import { EmptyState, List, Paged, Screen, Text } from '../../ui';
import { ForChosenChild } from '../parents/ForChosenChild';
import { ContactRow, useContacts } from './Contacts';
import { chatStrings } from './strings';

function Teachers({ child }: { child: Person }) {
  const t = useStrings(chatStrings);
  return (
    <Paged
      pages={useContacts(child.id)}
      empty={<EmptyState title={t.noTeachers} detail={t.noTeachersDetail(child.name)} />}
    >
      {(teachers) => (
        <>
          <Text muted>{t.teachersLead}</Text>
          <List>
            {teachers.map((teacher) => (
              <ContactRow
                key={teacher.id}
                contact={teacher}
                studentId={child.id}
                caption={facts(teacher.subjects.join(', '), teacher.batchNames.join(', '))}
              />
            ))}
          </List>
        </>
      )}
    </Paged>
  );
}

export const TeachersScreen = () => (
  <Screen title={useStrings(chatStrings).teachers} width="form">
    <ForChosenChild>{(child) => <Teachers child={child} />}</ForChosenChild>
  </Screen>
);
