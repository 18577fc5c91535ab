import { accounts, SECOND, type Session } from '@online-classes/contract';
import Laptop from 'lucide-react-native/icons/laptop';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useAccount, useUser } from '../../core/context';
import { useStrings } from '../../core/i18n/catalogue';
import { facts, lines, useFormat } from '../../core/i18n/format';
import { usePages } from '../../core/queries';
import { Badge, Button, EmptyLine, List, ListRow, Paged, Section, Tile, useFeedback } from '../../ui';
import { accessStrings } from './accessStrings';

function DeviceRow({
  session: { id, browser, system, createdAt, usedAt, current, showsAlerts },
}: {
  session: Session;
}) {
  const t = useStrings(accessStrings);
  const format = useFormat();
  const { write } = useAccount();
  const { toast } = useFeedback();
  const name = system ? facts(browser ?? t.phoneApp, system) : t.unknownDevice;
  const end = () => write(accounts.endSession, { params: { id } }).then(() => toast(t.signedOut));
  return (
    <ListRow
      leading={<Tile icon={system === 'Android' || system === 'iOS' ? Smartphone : Laptop} />}
      title={name}
      caption={lines(
        t.signedInOn(format.when(createdAt)),
        !current && t.lastUsed(format.day(usedAt)),
        showsAlerts ? t.alertsOn : t.alertsOff,
      )}
      badge={
        current ? (
          <Badge tone="success" label={t.thisDevice} />
        ) : (
          <Button kind="secondary" label={t.signOut} spokenLabel={t.signOutOn(name)} onPress={end} />
        )
      }
    />
  );
}

export function Devices({ userId }: { userId: string }) {
  const t = useStrings(accessStrings);
  const { write } = useAccount();
  const { toast } = useFeedback();
  const own = useUser().id === userId;
  const params = { id: userId };
  // Only the person hears of a sign-in, since telling the admins of every one would flood them.
  const sessions = usePages(
    accounts.sessions,
    { params, query: {} },
    { staleTime: 0, refetchInterval: !own && 5 * SECOND },
  );
  return (
    <Section title={t.devices}>
      <Paged pages={sessions} empty={<EmptyLine text={t.noDevices} />}>
        {(items) => (
          <>
            <List>
              {items.map((session) => (
                <DeviceRow key={session.id} session={session} />
              ))}
            </List>
            {items.filter(({ current }) => !current).length > 1 && (
              <Button
                kind="quiet"
                label={own ? t.signOutElsewhere : t.signOutEverywhere}
                onPress={() => write(accounts.endSessions, { params }).then(() => toast(t.signedOut))}
              />
            )}
          </>
        )}
      </Paged>
    </Section>
  );
}
