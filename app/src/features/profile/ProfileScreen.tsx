import { accounts, isStaff } from '@online-classes/contract';
import Users from 'lucide-react-native/icons/users';
import { useStore } from 'zustand';
import { useAccount, useUser } from '../../core/context';
import { useStrings } from '../../core/i18n/catalogue';
import { commonStrings } from '../../core/i18n/common';
import { facts } from '../../core/i18n/format';
import { useGo } from '../../core/routes';
import {
  Avatar,
  Button,
  Card,
  ListRow,
  Notice,
  RefusedNotice,
  Row,
  Screen,
  Section,
  Text,
  Tile,
  useFeedback,
} from '../../ui';
import { FormFailure, TextField, useForm } from '../../ui/form';
import { ClaimButton } from '../accounts/ClaimButton';
import { EnrolmentCodeCard } from '../accounts/EnrolmentCodeCard';
import { LanguageChoice } from '../accounts/LanguageChoice';
import { SignOutButton } from '../accounts/SignOutButton';
import { accountStrings } from '../accounts/strings';
import { AlertSettings } from '../notifications/AlertSettings';
import { parentStrings } from '../parents/strings';
import { PrivacyLinks } from '../privacy/PrivacyLinks';

export function ProfileScreen() {
  const t = useStrings(accountStrings);
  const common = useStrings(commonStrings);
  const { yourChildren, linkChild } = useStrings(parentStrings);
  const user = useUser();
  const go = useGo();
  const { write, outbox } = useAccount();
  const { toast, confirm } = useFeedback();
  const queued = useStore(outbox.entries);
  const waiting = queued.filter(({ refusal }) => !refusal).length;

  const form = useForm({
    schema: accounts.saveProfile.body,
    initial: { name: user.name, phone: user.phone ?? '' },
    async onSubmit(body) {
      await write(accounts.saveProfile, { body });
      toast(common.saved);
    },
  });

  async function replaceCode() {
    if (await confirm(t.replaceCodeQuestion)) await write(accounts.replaceCode);
  }

  return (
    <Screen title={common.profile} width="form">
      <Card padding="xs">
        <ListRow
          leading={<Avatar name={user.name} />}
          title={user.name}
          caption={facts(user.role && t.roles[user.role], user.email)}
        />
      </Card>
      {waiting > 0 && <Notice text={t.unsent(waiting)} />}
      <RefusedNotice entries={queued} lead={t.refused} />

      <Section title={common.language}>
        <LanguageChoice />
      </Section>
      <Section title={t.yourDetails}>
        <Card gap="lg">
          <TextField form={form} name="name" label={t.name} autoComplete="name" autoCapitalize="words" />
          <TextField form={form} name="phone" label={t.phone} autoComplete="tel" inputMode="tel" />
          <FormFailure form={form} />
          <Row justify="end">
            <Button label={common.save} onPress={form.submit} />
          </Row>
        </Card>
      </Section>

      {user.role === 'student' && (
        <Card>
          <EnrolmentCodeCard />
          <Text variant="caption" centred>
            {t.codeHint}
          </Text>
          <Button kind="quiet" label={t.replaceCode} onPress={replaceCode} />
        </Card>
      )}
      {user.role === 'parent' && (
        <Card padding="xs">
          <ListRow
            leading={<Tile icon={Users} />}
            title={yourChildren}
            caption={linkChild}
            onPress={() => go.to('Children')}
          />
        </Card>
      )}
      <AlertSettings />
      <PrivacyLinks />
      {!isStaff(user) && <ClaimButton />}
      <SignOutButton />
    </Screen>
  );
}
