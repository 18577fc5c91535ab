import { privacy } from '@online-classes/contract';
import Download from 'lucide-react-native/icons/download';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useAccount, useUser } from '../../core/context';
import { useStrings } from '../../core/i18n/catalogue';
import { Button, Card, Fact, Loaded, Notice, Row, Screen, Section, Text } from '../../ui';
import { Devices } from '../accounts/Devices';
import { PrivacyPageButton } from '../accounts/PrivacyPageButton';
import { DownloadButton } from '../files/DownloadButton';
import { fileStrings } from '../files/strings';
import { useOwnPrivacy } from './queries';
import { privacyStrings } from './strings';

function DataCopy({ copy }: { copy: { size: number | null } | null }) {
  const t = useStrings(privacyStrings);
  const { size } = useStrings(fileStrings);
  const { call, write } = useAccount();
  if (!copy)
    return (
      <Row>
        <Button
          kind="secondary"
          icon={Download}
          label={t.download}
          onPress={() => write(privacy.requestCopy)}
        />
      </Row>
    );
  if (copy.size === null) return <Notice icon={Hourglass} text={t.preparing} />;
  return (
    <>
      <Notice tone="success" text={t.ready} />
      <DownloadButton label={t.saveCopy(size(copy.size))} prepare={() => call(privacy.copy)} />
    </>
  );
}

export function PrivacyScreen() {
  const t = useStrings(privacyStrings);
  return (
    <Screen title={t.title} width="form">
      <Card gap="xs">
        <Fact icon={ShieldCheck} text={t.promise} />
        <PrivacyPageButton />
      </Card>
      <Section title={t.yourData}>
        <Loaded reading={useOwnPrivacy()}>
          {({ copy }) => (
            <Card>
              <Text muted>{t.copyDetail}</Text>
              <DataCopy copy={copy} />
            </Card>
          )}
        </Loaded>
      </Section>
      <Devices userId={useUser().id} />
    </Screen>
  );
}
