import { onboarding } from '@online-classes/contract';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { BackHandler, Platform } from 'react-native';
import { useAccount, useDevice, useUser } from '../../core/context';
import { useStrings } from '../../core/i18n/catalogue';
import { commonStrings } from '../../core/i18n/common';
import { Button, Card, FrameContext, IconButton, Screen, Text } from '../../ui';
import { ChipsField, CodeField, FormFailure, TextField, useForm } from '../../ui/form';
import { ClaimButton } from '../accounts/ClaimButton';
import { SignOutButton } from '../accounts/SignOutButton';
import { accountStrings } from '../accounts/strings';
import { parentStrings } from '../parents/strings';
import { DeletionScreen } from '../privacy/DeletionScreen';
import { privacyStrings } from '../privacy/strings';
import { onboardingStrings } from './strings';

function RoleForm({ onLeave }: { onLeave: () => void }) {
  const { requestDeletion } = useStrings(privacyStrings);
  const t = useStrings(onboardingStrings);
  const { roles, name, phone } = useStrings(accountStrings);
  const { childCode, childCodeHint } = useStrings(parentStrings);
  const user = useUser();
  const { call } = useAccount();
  const { sessions } = useDevice();

  const initial = { role: 'student', name: user.name, phone: '', childCode: '' } as const;
  const form = useForm({
    schema: onboarding.setUpRole.body,
    initial,
    refusals: { unknown_code: 'childCode', too_many_guesses: 'childCode' },
    onSubmit: async (body) => sessions.updateUser(await call(onboarding.setUpRole, { body })),
  });
  const role = useWatch({ control: form.fields.control, name: 'role' });

  return (
    <Screen title={t.title} subtitle={t.lead} width="form">
      <ClaimButton />
      <Card gap="lg">
        <ChipsField
          form={form}
          name="role"
          label={t.iAm}
          choices={{ student: roles.student, parent: roles.parent }}
        />
        <TextField form={form} name="name" label={name} autoComplete="name" autoCapitalize="words" />
        <TextField
          form={form}
          name="phone"
          label={phone}
          hint={t.phoneHint}
          autoComplete="tel"
          inputMode="tel"
        />
        {role === 'parent' && (
          <CodeField form={form} name="childCode" label={childCode} hint={childCodeHint} />
        )}
        <FormFailure form={form} />
        <Button label={t.proceed} onPress={form.submit} />
      </Card>
      {user.email && (
        <Text variant="caption" centred>
          {t.staffHint(user.email)}
        </Text>
      )}
      <SignOutButton />
      <Button kind="plain" label={requestDeletion} onPress={onLeave} />
    </Screen>
  );
}

/** Someone who signed in by mistake can ask to be forgotten without first giving a phone number. */
export function RoleSetupScreen() {
  const { back } = useStrings(commonStrings);
  const [leaving, setLeaving] = useState(false);
  // There is no navigator yet to hear Android's Back.
  useEffect(() => {
    if (!leaving || Platform.OS !== 'android') return;
    const listening = BackHandler.addEventListener('hardwareBackPress', () => {
      setLeaving(false);
      return true;
    });
    return () => listening.remove();
  }, [leaving]);
  if (!leaving) return <RoleForm onLeave={() => setLeaving(true)} />;
  return (
    <FrameContext
      value={{ leading: <IconButton icon={ArrowLeft} label={back} onPress={() => setLeaving(false)} /> }}
    >
      <DeletionScreen />
    </FrameContext>
  );
}
