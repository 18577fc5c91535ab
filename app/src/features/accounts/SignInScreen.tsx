import { accounts, Unreachable } from '@online-classes/contract';
import { useCallback, useState } from 'react';
import { ScrollView } from 'react-native';
import type { SignInOutcome } from '../../capabilities';
import { useDevice } from '../../core/context';
import { useStrings } from '../../core/i18n/catalogue';
import { commonStrings } from '../../core/i18n/common';
import { useErrorText } from '../../core/i18n/errors';
import { Button, Heading, Kites, Notice, space, Spinner, Stack, Text } from '../../ui';
import { LanguageChoice } from './LanguageChoice';
import { PrivacyPageButton } from './PrivacyPageButton';
import { accountStrings } from './strings';

export function SignInScreen() {
  const t = useStrings(accountStrings);
  const common = useStrings(commonStrings);
  const errorText = useErrorText();
  const {
    capabilities: { SignInButton },
    connection,
    sessions,
  } = useDevice();
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<string>();

  const getClientId = useCallback(
    async () => (await connection.clientFor()(accounts.signInOptions)).googleClientId,
    [connection],
  );

  function onOutcome(outcome: SignInOutcome) {
    if (outcome.type === 'failed') setFailure(t.signInFailures[outcome.reason]);
    if (outcome.type !== 'token') return;
    setBusy(true);
    sessions.signIn(outcome.idToken).catch((error: unknown) => {
      setFailure(error instanceof Unreachable ? t.signInFailures.network : errorText(error));
      setBusy(false);
    });
  }

  return (
    <ScrollView
      role="main"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, justifyContent: 'center', padding: space.xl }}
    >
      <Stack gap="xl" style={{ width: '100%', maxWidth: 380, alignSelf: 'center' }}>
        <Stack centred gap="sm">
          <Kites size={180} />
          <Heading level={1} variant="title">
            {common.appName}
          </Heading>
          <Text muted centred>
            {t.tagline}
          </Text>
        </Stack>
        <Stack centred>
          <LanguageChoice />
        </Stack>
        {failure ? (
          <Stack>
            <Notice tone="danger" text={failure} />
            <Button label={common.tryAgain} onPress={() => setFailure(undefined)} />
          </Stack>
        ) : busy ? (
          <Spinner />
        ) : (
          <SignInButton getClientId={getClientId} onOutcome={onOutcome} />
        )}
        <PrivacyPageButton />
      </Stack>
    </ScrollView>
  );
}
