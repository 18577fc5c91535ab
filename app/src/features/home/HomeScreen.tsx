import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useUser } from '../../core/context';
import { useStrings } from '../../core/i18n/catalogue';
import { EmptyState, Loaded, Screen, useWide } from '../../ui';
import { EnrolmentCodeCard } from '../accounts/EnrolmentCodeCard';
import { useMyBatches } from '../batches/queries';
import { batchStrings } from '../batches/strings';
import { FeeStatus } from '../fees/FeeStatus';
import { Brand } from '../institute/Brand';
import { AlertPrompt } from '../notifications/AlertPrompt';
import { homeStrings } from './strings';

function NoBatchYet() {
  const t = useStrings(homeStrings);
  const batches = useStrings(batchStrings);
  const { id, role } = useUser();
  switch (role) {
    case 'admin':
      return null;
    case 'teacher':
      return <EmptyState title={batches.noOwnBatches} detail={batches.noOwnBatchesDetail} />;
    default:
      return (
        <>
          <EmptyState title={t.notEnrolled} detail={t.notEnrolledDetail}>
            <EnrolmentCodeCard />
          </EmptyState>
          <FeeStatus studentId={id} />
        </>
      );
  }
}

export function OnceInABatch({ children }: { children: ReactNode }) {
  const batches = useMyBatches();
  const inBatch = Boolean(batches.data?.length);
  return (
    <>
      {!inBatch && <Loaded reading={batches}>{() => <NoBatchYet />}</Loaded>}
      {/* It loads unseen beside the batches, so that a slow network costs one round trip and not two. */}
      {batches.data?.length !== 0 && <View style={!inBatch && { display: 'none' }}>{children}</View>}
    </>
  );
}

export function HomeScreen({ children }: { children: ReactNode }) {
  const t = useStrings(homeStrings);
  const { name } = useUser();
  return (
    <Screen title={t.greeting(name)}>
      {!useWide() && <Brand />}
      <AlertPrompt />
      {children}
    </Screen>
  );
}
