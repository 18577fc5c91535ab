import { chat, type ChatContact } from '@online-classes/contract';
import { useAccount } from '../../core/context';
import { useStrings } from '../../core/i18n/catalogue';
import { usePages } from '../../core/queries';
import { useGo } from '../../core/routes';
import { Avatar, List, ListRow, Paged, Section, useAction } from '../../ui';
import { chatStrings } from './strings';

export const useContacts = (id: string) => usePages(chat.contacts, { params: { id }, query: {} });

interface Props {
  contact: ChatContact;
  studentId: string;
  caption: string;
}

export function ContactRow({ contact: { id: contactId, name, threadId }, studentId, caption }: Props) {
  const go = useGo();
  const { call } = useAccount();
  const open = useAction(async () =>
    go.to('Chat', threadId ? { id: threadId } : await call(chat.open, { body: { studentId, contactId } })),
  );
  return <ListRow leading={<Avatar name={name} />} title={name} caption={caption} onPress={open.run} />;
}

/** Shows only to a teacher who has a parent of this student to write to. */
export function StudentsParents({ studentId }: { studentId: string }) {
  const t = useStrings(chatStrings);
  return (
    <Paged pages={useContacts(studentId)} empty={null}>
      {(parents) => (
        <Section title={t.parents}>
          <List>
            {parents.map((parent) => (
              <ContactRow key={parent.id} contact={parent} studentId={studentId} caption={t.sendMessage} />
            ))}
          </List>
        </Section>
      )}
    </Paged>
  );
}
