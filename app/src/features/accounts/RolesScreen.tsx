import { accounts, type ManagedUser } from '@online-classes/contract';
import Mail from 'lucide-react-native/icons/mail';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useAccount } from '../../core/context';
import { useStrings } from '../../core/i18n/catalogue';
import { commonStrings } from '../../core/i18n/common';
import { usePages, useSearch } from '../../core/queries';
import { useGo } from '../../core/routes';
import {
  Avatar,
  Badge,
  Button,
  Chips,
  EmptyLine,
  List,
  ListRow,
  Paged,
  Screen,
  SearchInput,
  Section,
  Table,
  Tile,
} from '../../ui';
import { accessStrings } from './accessStrings';
import { GrantRoleDialog } from './RoleDialogs';
import { accountStrings } from './strings';

function WaitingGrants() {
  const t = useStrings(accountStrings);
  const { write } = useAccount();
  return (
    <Paged pages={usePages(accounts.waitingGrants, { query: {} })} empty={null}>
      {(grants) => (
        <Section title={t.waitingGrants}>
          <List>
            {grants.map(({ id, email, role }) => (
              <ListRow
                key={id}
                leading={<Tile icon={Mail} tone="warning" />}
                title={email}
                caption={t.roles[role]}
                trailing={
                  <Button
                    kind="quiet"
                    label={t.withdraw}
                    spokenLabel={t.withdrawFor(email)}
                    onPress={() => write(accounts.withdrawGrant, { params: { id } })}
                  />
                }
              />
            ))}
          </List>
        </Section>
      )}
    </Paged>
  );
}

export function RolesScreen() {
  const t = useStrings(accountStrings);
  const common = useStrings(commonStrings);
  const access = useStrings(accessStrings);
  const go = useGo();
  const [show, setShow] = useState<keyof typeof t.audiences>('staff');
  const [granting, setGranting] = useState(false);
  const people = useSearch(accounts.list, { query: { role: show === 'staff' ? show : undefined } });

  const badgeOf = ({ role, disabled }: ManagedUser) =>
    disabled ? (
      <Badge label={access.disabled} tone="danger" />
    ) : (
      <Badge
        label={role ? t.roles[role] : t.noRole}
        tone={role === 'admin' ? 'brand' : role === 'teacher' ? 'accent' : 'neutral'}
      />
    );

  return (
    <Screen
      title={t.roleGrants}
      actions={<Button icon={Plus} label={t.grantRole} onPress={() => setGranting(true)} />}
    >
      <SearchInput label={t.searchPeople} onSearch={people.setSearch} />
      <Chips label={t.show} choices={t.audiences} value={show} onChange={setShow} />
      <Paged pages={people.pages} empty={<EmptyLine text={common.noMatches} />}>
        {(items) => (
          <Table
            label={t.audiences[show]}
            items={items}
            row={(person) => ({
              leading: <Avatar name={person.name} />,
              title: person.name,
              caption: person.email ?? '',
              badge: badgeOf(person),
              onPress: () => go.to('Person', { id: person.id }),
            })}
            columns={[
              { title: t.name, cell: ({ name }) => name, weight: 2 },
              { title: t.email, cell: ({ email }) => email, weight: 3 },
              { title: t.phone, cell: ({ phone }) => phone, weight: 2 },
              { title: t.role, cell: badgeOf },
            ]}
          />
        )}
      </Paged>
      <WaitingGrants />
      {granting && <GrantRoleDialog onClose={() => setGranting(false)} />}
    </Screen>
  );
}
