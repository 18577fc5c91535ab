import { accounts, type ManagedUser, type ReplyOf } from '@online-classes/contract';
import Ban from 'lucide-react-native/icons/ban';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';
import { useAccount, useUser } from '../../core/context';
import { useStrings } from '../../core/i18n/catalogue';
import { facts, useFormat } from '../../core/i18n/format';
import { useRead } from '../../core/queries';
import { useGo } from '../../core/routes';
import {
  Avatar,
  Button,
  Card,
  LoadedScreen,
  Notice,
  Row,
  Screen,
  Section,
  Stack,
  Text,
  useFeedback,
} from '../../ui';
import { accessStrings } from './accessStrings';
import { DetailsDialog } from './DetailsDialog';
import { Devices } from './Devices';
import { CodeCard } from './EnrolmentCodeCard';
import { ChangeRoleDialog } from './RoleDialogs';
import { accountStrings } from './strings';

function LostAccount({ id }: { id: string }) {
  const t = useStrings(accessStrings);
  const { oneTimeCode } = useStrings(accountStrings);
  const format = useFormat();
  const { call } = useAccount();
  const [issued, setIssued] = useState<ReplyOf<typeof accounts.issueClaimCode>>();
  const issue = () => call(accounts.issueClaimCode, { params: { id } }).then(setIssued);
  return (
    <Section title={t.lostAccount}>
      {issued ? (
        <Card role="status">
          <CodeCard label={oneTimeCode} code={issued.code} />
          <Text>{t.codeSteps(format.date(issued.expiresAt))}</Text>
        </Card>
      ) : (
        <Card>
          <Text muted>{t.lostAccountDetail}</Text>
          <Row>
            <Button kind="secondary" icon={KeyRound} label={t.makeCode} onPress={issue} />
          </Row>
        </Card>
      )}
    </Section>
  );
}

function PersonPage({ person }: { person: ManagedUser }) {
  const t = useStrings(accessStrings);
  const { roles, noRole } = useStrings(accountStrings);
  const go = useGo();
  const { write } = useAccount();
  const { confirm } = useFeedback();
  const [correcting, setCorrecting] = useState(false);
  const [changingRole, setChangingRole] = useState(false);
  const { id, name, role, email, phone, disabled } = person;
  const isSelf = useUser().id === id;

  const setDisabled = (to: boolean) =>
    write(accounts.setDisabled, { params: { id }, body: { disabled: to } });
  async function disable() {
    if (await confirm({ ...t.disableQuestion(name), destructive: true })) await setDisabled(true);
  }

  return (
    <Screen title={name} width="form">
      {disabled && (
        <Notice tone="warning" text={t.disabledNotice}>
          <Button kind="raised" label={t.enable} onPress={() => setDisabled(false)} />
        </Notice>
      )}
      <Card>
        <Row>
          <Avatar name={name} />
          <Stack grow gap="none">
            <Text variant="strong">{role ? roles[role] : noRole}</Text>
            <Text variant="caption">{facts(phone, email)}</Text>
          </Stack>
        </Row>
        <Row wrap gap="sm">
          <Button kind="secondary" label={t.correct} onPress={() => setCorrecting(true)} />
          <Button kind="secondary" label={t.changeRole} onPress={() => setChangingRole(true)} />
          <Button kind="quiet" label={t.history} onPress={() => go.to('PersonAudit', { id })} />
        </Row>
      </Card>
      <Devices userId={id} />
      {role && !disabled && <LostAccount id={id} />}
      {!disabled && !isSelf && <Button kind="danger" icon={Ban} label={t.disable} onPress={disable} />}
      {correcting && <DetailsDialog person={person} onClose={() => setCorrecting(false)} />}
      {changingRole && <ChangeRoleDialog person={person} onClose={() => setChangingRole(false)} />}
    </Screen>
  );
}

export const PersonScreen = ({ id }: { id: string }) => (
  <LoadedScreen title={useStrings(accessStrings).account} reading={useRead(accounts.get, { params: { id } })}>
    {(person) => <PersonPage person={person} />}
  </LoadedScreen>
);
