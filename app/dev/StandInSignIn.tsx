import { useState } from 'react';
import type { SignInButtonProps, SignInOutcome } from '../src/capabilities';
import { Avatar, Button, Dialog, Input, List, ListRow, Text } from '../src/ui';

const DEMO_ACCOUNTS = {
  student: 'Aarav Sharma',
  parent: 'Sunita Sharma',
  teacher: 'Vikram Rao',
  admin: 'Meera Iyer',
};

/** Stands in for Google's account chooser. The dev server takes its word. */
export function StandInSignIn({ onOutcome }: SignInButtonProps) {
  const [choosing, setChoosing] = useState(false);

  function finish(outcome: SignInOutcome) {
    setChoosing(false);
    onOutcome(outcome);
  }
  const signInAs = (email: string) => finish({ type: 'token', idToken: `stand-in:${email}` });

  return (
    <>
      <Button label="Sign in with Google" onPress={() => setChoosing(true)} />
      {choosing && (
        <Dialog title="Choose an account" onClose={() => finish({ type: 'cancelled' })}>
          <Text variant="caption">A stand-in for Google, with demo data.</Text>
          <List>
            {Object.entries(DEMO_ACCOUNTS).map(([role, name]) => (
              <ListRow
                key={role}
                leading={<Avatar name={name} />}
                title={`Demo ${role}`}
                caption={name}
                onPress={() => signInAs(`${role}@demo.example`)}
              />
            ))}
            <ListRow
              leading={<Avatar name="+" />}
              title="New account"
              caption="Someone who has never signed in"
              onPress={() => signInAs(`new.user${Date.now()}@demo.example`)}
            />
          </List>
          <Input
            aria-label="Any other e-mail"
            placeholder="Any other e-mail, then Enter"
            inputMode="email"
            autoCapitalize="none"
            onSubmitEditing={({ nativeEvent }) => signInAs(nativeEvent.text)}
          />
        </Dialog>
      )}
    </>
  );
}
