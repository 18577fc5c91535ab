import { isStaff, privacy } from '@online-classes/contract';
import Archive from 'lucide-react-native/icons/archive';
import Eraser from 'lucide-react-native/icons/eraser';
import { useAccount, useUser } from '../../core/context';
import { useStrings } from '../../core/i18n/catalogue';
import { useFormat } from '../../core/i18n/format';
import { Button, Card, Fact, LoadedScreen, Notice, Screen, Section, Text, useFeedback } from '../../ui';
import { useOwnPrivacy } from './queries';
import { privacyStrings } from './strings';

function DeletionPage({ dueAt }: { dueAt: string | null }) {
  const t = useStrings(privacyStrings);
  const format = useFormat();
  const user = useUser();
  const { write } = useAccount();
  const { confirm, toast } = useFeedback();
  const params = { id: user.id };

  async function request() {
    if (await confirm({ ...t.requestQuestion, destructive: true }))
      await write(privacy.requestDeletion, { params });
  }
  const withdraw = () => write(privacy.withdrawDeletion, { params }).then(() => toast(t.withdrawn));

  return (
    <Screen
      title={t.requestDeletion}
      width="form"
      page={dueAt ?? undefined}
      footer={
        dueAt ? (
          <Button label={t.withdraw} onPress={withdraw} />
        ) : (
          <Button kind="danger" label={t.requestDeletion} onPress={request} />
        )
      }
    >
      {dueAt && <Notice tone="warning" text={t.dueBy(format.date(dueAt))} />}
      <Text>{t.deletionLead}</Text>
      <Section title={t.whatGoes}>
        <Card>
          {t.goes.map((text) => (
            <Fact key={text} icon={Eraser} text={text} />
          ))}
        </Card>
      </Section>
      <Section title={t.whatStays}>
        <Card>
          {t.stays.map((text) => (
            <Fact key={text} icon={Archive} text={text} />
          ))}
          {isStaff(user) && <Fact icon={Archive} text={t.teachingStays} />}
        </Card>
      </Section>
    </Screen>
  );
}

export const DeletionScreen = () => (
  <LoadedScreen title={useStrings(privacyStrings).requestDeletion} reading={useOwnPrivacy()}>
    {({ deletionDueAt }) => <DeletionPage dueAt={deletionDueAt} />}
  </LoadedScreen>
);
