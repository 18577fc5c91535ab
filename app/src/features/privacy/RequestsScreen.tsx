import { type DeletionRequest, type Person, privacy } from '@online-classes/contract';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useAccount } from '../../core/context';
import { useStrings } from '../../core/i18n/catalogue';
import { facts, lines, useFormat } from '../../core/i18n/format';
import { usePages } from '../../core/queries';
import {
  Button,
  Dialog,
  EmptyState,
  Paged,
  Row,
  Screen,
  space,
  Stack,
  Table,
  Text,
  useFeedback,
} from '../../ui';
import { PersonPicker } from '../accounts/PersonPicker';
import { accountStrings } from '../accounts/strings';
import { privacyStrings } from './strings';

function Decision({ request: { id, name, byOffice, owedMinor } }: { request: DeletionRequest }) {
  const t = useStrings(privacyStrings);
  const { write } = useAccount();
  const { money } = useFormat();
  const { confirm, toast } = useFeedback();

  async function erase() {
    const question = t.deleteQuestion(name);
    const detail = lines(question.detail, owedMinor > 0 && t.debtStays(money(owedMinor)));
    if (!(await confirm({ ...question, detail, destructive: true }))) return;
    await write(privacy.erase, { params: { id } });
    toast(t.deleted);
  }

  return (
    <Row gap="sm">
      <Button kind="danger" label={t.deleteNow} spokenLabel={t.deleteNowFor(name)} onPress={erase} />
      {byOffice && (
        <Button
          kind="plain"
          label={t.withdrawShort}
          spokenLabel={t.withdrawFor(name)}
          onPress={() => write(privacy.withdrawDeletion, { params: { id } })}
        />
      )}
    </Row>
  );
}

function RecordDialog({ onClose }: { onClose: () => void }) {
  const t = useStrings(privacyStrings);
  const { write } = useAccount();
  const [person, setPerson] = useState<Person>();
  const record = () => person && write(privacy.requestDeletion, { params: { id: person.id } }).then(onClose);
  return (
    <Dialog
      title={t.record}
      onClose={onClose}
      actions={<Button label={t.record} disabled={!person} onPress={record} />}
    >
      <PersonPicker label={t.person} hint={t.recordHint} chosen={person} onChange={setPerson} />
    </Dialog>
  );
}

export function RequestsScreen() {
  const t = useStrings(privacyStrings);
  const { roles, noRole } = useStrings(accountStrings);
  const format = useFormat();
  const [recording, setRecording] = useState(false);
  const requests = usePages(privacy.deletionRequests, { query: {} });

  const detailsOf = ({ role, phone, email, owedMinor }: DeletionRequest) =>
    lines(
      facts(role ? roles[role] : noRole, owedMinor > 0 && t.owes(format.money(owedMinor))),
      facts(phone, email),
    );
  const personCell = (request: DeletionRequest) => (
    <Stack grow gap="none" style={{ paddingVertical: space.xs }}>
      <Text variant="strong">{request.name}</Text>
      <Text variant="caption">{detailsOf(request)}</Text>
    </Stack>
  );

  return (
    <Screen
      title={t.requests}
      actions={<Button kind="secondary" icon={Plus} label={t.record} onPress={() => setRecording(true)} />}
    >
      <Paged pages={requests} empty={<EmptyState title={t.noRequests} detail={t.noRequestsDetail} />}>
        {(items) => (
          <Table
            label={t.requests}
            items={items}
            row={(request) => ({
              title: request.name,
              caption: lines(detailsOf(request), t.automaticOn(format.date(request.dueAt))),
              badge: <Decision request={request} />,
            })}
            columns={[
              { title: t.person, cell: personCell, weight: 4 },
              { title: t.asked, cell: ({ requestedAt }) => format.day(requestedAt), weight: 1.5 },
              { title: t.automatic, cell: ({ dueAt }) => format.day(dueAt), weight: 1.7 },
              { title: t.decision, cell: (request) => <Decision request={request} />, weight: 3, end: true },
            ]}
          />
        )}
      </Paged>
      {recording && <RecordDialog onClose={() => setRecording(false)} />}
    </Screen>
  );
}
