import { MEGABYTE, SECOND, type ServerStatus, status } from '@online-classes/contract';
import { sumBy } from 'es-toolkit';
import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Video from 'lucide-react-native/icons/video';
import Wallet from 'lucide-react-native/icons/wallet';
import { useAccount } from '../../core/context';
import { useStrings } from '../../core/i18n/catalogue';
import { useFormat } from '../../core/i18n/format';
import { useRead } from '../../core/queries';
import { useGo } from '../../core/routes';
import { useInView } from '../../core/useInView';
import {
  Badge,
  Button,
  Card,
  Columns,
  EmptyLine,
  List,
  ListRow,
  Loaded,
  Notice,
  Row,
  Screen,
  Section,
  Stack,
  Text,
  Tile,
  type Tone,
  useFeedback,
} from '../../ui';
import { fileStrings } from '../files/strings';
import { statusStrings } from './strings';

const REFRESH_MS = 30 * SECOND;

/** Less than the largest video that may be uploaded. */
const NEARLY_FULL_BYTES = 4096 * MEGABYTE;

type State = keyof typeof statusStrings.en.states;

const TONES: Record<State, Tone> = {
  working: 'success',
  silent: 'danger',
  nearlyFull: 'warning',
  absent: 'neutral',
  unheard: 'neutral',
};

function storeState({ answers, freeBytes }: ServerStatus['storage']): State {
  if (!answers) return 'silent';
  return freeBytes !== null && freeBytes < NEARLY_FULL_BYTES ? 'nearlyFull' : 'working';
}

const isWell = ({ storage, mediaServers, failedJobs, failedRecordings }: ServerStatus) =>
  storeState(storage) === 'working' &&
  mediaServers.every(({ answers }) => answers) &&
  failedJobs.length + failedRecordings.length === 0;

const ServiceRow = ({
  icon,
  state,
  ...row
}: {
  icon: LucideIcon;
  state: State;
  title: string;
  caption?: string;
}) => (
  <ListRow
    {...row}
    leading={<Tile icon={icon} />}
    badge={<Badge tone={TONES[state]} label={useStrings(statusStrings).states[state]} />}
  />
);

function Services({ storage, mediaServers, payments }: ServerStatus) {
  const t = useStrings(statusStrings);
  const { size } = useStrings(fileStrings);
  const format = useFormat();

  function gateway(): { state: State; caption: string } {
    if (!payments) return { state: 'absent', caption: t.noPayments };
    if (!payments.lastWebhookAt) return { state: 'unheard', caption: t.noWebhook };
    return { state: 'working', caption: t.lastWebhook(format.when(payments.lastWebhookAt)) };
  }

  return (
    <Section title={t.services}>
      <List>
        <ServiceRow
          icon={HardDrive}
          title={t.fileStore}
          state={storeState(storage)}
          caption={storage.freeBytes === null ? undefined : t.free(size(storage.freeBytes))}
        />
        {mediaServers.map(({ name, answers }) => (
          <ServiceRow
            key={name}
            icon={Video}
            title={t.mediaServer}
            caption={name}
            state={answers ? 'working' : 'silent'}
          />
        ))}
        {mediaServers.length === 0 && (
          <ServiceRow icon={Video} title={t.mediaServer} caption={t.noMediaServer} state="absent" />
        )}
        <ServiceRow icon={Wallet} title={t.payments} {...gateway()} />
      </List>
    </Section>
  );
}

function StorageUsed({ storage, databaseBytes }: ServerStatus) {
  const t = useStrings(statusStrings);
  const { size } = useStrings(fileStrings);
  const parts = [
    { label: t.database, bytes: databaseBytes },
    ...storage.used.map(({ purpose, bytes }) => ({ label: t.purposes[purpose], bytes })),
  ];
  return (
    <Section title={t.storage}>
      <Card>
        <Text variant="title">{size(sumBy(parts, ({ bytes }) => bytes))}</Text>
        {parts.map(({ label, bytes }) => (
          <Row key={label} justify="between">
            <Text muted>{label}</Text>
            <Text variant="strong">{size(bytes)}</Text>
          </Row>
        ))}
      </Card>
    </Section>
  );
}

function Failures({ failedJobs, failedRecordings }: ServerStatus) {
  const t = useStrings(statusStrings);
  const format = useFormat();
  const go = useGo();
  const { write } = useAccount();
  const { toast } = useFeedback();
  const retry = () => write(status.retryJobs).then(() => toast(t.retrying));
  return (
    <>
      <Section
        title={t.failedJobs}
        action={failedJobs.length > 0 && <Button kind="quiet" label={t.retryNow} onPress={retry} />}
      >
        {failedJobs.length === 0 ? (
          <EmptyLine text={t.noFailedJobs} />
        ) : (
          <List>
            {failedJobs.map(({ name, count, lastAt }) => (
              <ListRow key={name} title={name} caption={t.failures(count, format.when(lastAt))} />
            ))}
          </List>
        )}
      </Section>
      <Section title={t.failedRecordings}>
        {failedRecordings.length === 0 ? (
          <EmptyLine text={t.noFailedRecordings} />
        ) : (
          <List>
            {failedRecordings.map(({ id, title, startAt }) => (
              <ListRow
                key={id}
                title={title}
                caption={format.when(startAt)}
                onPress={() => go.to('Class', { id })}
              />
            ))}
          </List>
        )}
      </Section>
    </>
  );
}

export function StatusScreen() {
  const t = useStrings(statusStrings);
  // An old "working" from the cache would mislead.
  const reading = useRead(
    status.get,
    {},
    { gcTime: 0, staleTime: 0, refetchInterval: REFRESH_MS, enabled: useInView() },
  );
  const data = reading.error ? undefined : reading.data;
  return (
    <Screen title={t.title} subtitle={data && t.version(data.version)}>
      <Loaded reading={{ ...reading, data }}>
        {(now) => (
          <>
            {isWell(now) ? (
              <Notice tone="success" icon={CircleCheck} text={t.allWell} />
            ) : (
              <Notice tone="warning" text={t.needsAttention} />
            )}
            <Columns weights={[3, 2]}>
              <Stack gap="xl">
                <Services {...now} />
                <Failures {...now} />
              </Stack>
              <StorageUsed {...now} />
            </Columns>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
