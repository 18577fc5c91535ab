import { type LinkRequest, parents } from '@online-classes/contract';
import { useState } from 'react';
import { useAccount } from '../../core/context';
import { useStrings } from '../../core/i18n/catalogue';
import { commonStrings } from '../../core/i18n/common';
import { facts, lines, useFormat } from '../../core/i18n/format';
import { useSearch } from '../../core/queries';
import {
  Button,
  Chips,
  EmptyLine,
  Paged,
  Row,
  Screen,
  SearchInput,
  space,
  Stack,
  Table,
  Text,
  useFeedback,
  useSelection,
} from '../../ui';
import { accountStrings } from '../accounts/strings';
import { parentStrings } from './strings';

function Decision({ link: { id, status, parent, child } }: { link: LinkRequest }) {
  const t = useStrings(parentStrings);
  const { write } = useAccount();
  const { confirm, toast } = useFeedback();
  const named = (label: string) => ({ label, spokenLabel: t.decide(label, parent.name, child.name) });
  const end = () => write(parents.endLink, { params: { id } });

  async function approve() {
    await write(parents.approveLink, { params: { id } });
    toast(t.linked(parent.name, child.name));
  }
  async function revoke() {
    if (await confirm({ ...t.revokeQuestion(parent.name, child.name), destructive: true })) await end();
  }

  if (status === 'approved') return <Button kind="danger" {...named(t.revoke)} onPress={revoke} />;
  return (
    <Row gap="sm">
      <Button kind="secondary" {...named(t.approve)} onPress={approve} />
      {status === 'pending' && <Button kind="plain" {...named(t.reject)} onPress={end} />}
    </Row>
  );
}

const contactCell = ({ name, phone, email }: LinkRequest['parent']) => (
  <Stack grow gap="none" style={{ paddingVertical: space.xs }}>
    <Text variant="strong">{name}</Text>
    <Text variant="caption">{lines(phone, email)}</Text>
  </Stack>
);

export function ApprovalsScreen() {
  const t = useStrings(parentStrings);
  const { noMatches } = useStrings(commonStrings);
  const format = useFormat();
  const [show, setShow] = useState<keyof typeof t.shown>('pending');
  const links = useSearch(parents.links, { query: { show } });
  const { call, refresh } = useAccount();
  const waiting = links.pages.data?.filter(({ status }) => status === 'pending') ?? [];
  const selection = useSelection(waiting);
  const tickOf = (link: LinkRequest) =>
    link.status === 'pending' && selection.tick(link.id, link.parent.name);

  async function approveTicked() {
    try {
      for (const id of selection.ids) await call(parents.approveLink, { params: { id } });
    } finally {
      await refresh(parents);
    }
  }

  return (
    <Screen title={t.approvals}>
      <SearchInput label={t.search} onSearch={links.setSearch} />
      <Chips label={useStrings(accountStrings).show} choices={t.shown} value={show} onChange={setShow} />
      {waiting.length > 1 &&
        selection.bar(<Button label={t.approveMany(selection.ids.length)} onPress={approveTicked} />)}
      <Paged pages={links.pages} empty={<EmptyLine text={links.search ? noMatches : t.none[show]} />}>
        {(items) => (
          <Table
            label={t.shown[show]}
            items={items}
            row={(link) => ({
              leading: tickOf(link),
              title: link.parent.name,
              caption: `${facts(link.parent.phone, link.parent.email)}\n${t.childIs(facts(link.child.name, link.child.phone))}`,
              badge: <Decision link={link} />,
            })}
            columns={[
              {
                title: t.parent,
                cell: (link) => (
                  <>
                    {tickOf(link)}
                    {contactCell(link.parent)}
                  </>
                ),
                weight: 3.6,
              },
              { title: t.child, cell: ({ child }) => contactCell(child), weight: 3 },
              { title: t.asked, cell: ({ createdAt }) => format.day(createdAt), weight: 1.5 },
              { title: t.decision, cell: (link) => <Decision link={link} />, weight: 3, end: true },
            ]}
          />
        )}
      </Paged>
    </Screen>
  );
}
