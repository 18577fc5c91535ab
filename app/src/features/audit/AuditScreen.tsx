import { accounts, audit, type AuditEntry, type AuditTopic, type Person } from '@online-classes/contract';
import ListFilter from 'lucide-react-native/icons/list-filter';
import { useState } from 'react';
import { useStrings } from '../../core/i18n/catalogue';
import { commonStrings } from '../../core/i18n/common';
import { facts, lines, useFormat } from '../../core/i18n/format';
import { usePages, useRead } from '../../core/queries';
import { useInView } from '../../core/useInView';
import { Button, Chips, Dialog, EmptyLine, FilterBar, Paged, Screen, space, Table, Text } from '../../ui';
import { DayInput } from '../../ui/form';
import { PersonPicker } from '../accounts/PersonPicker';
import { auditStrings } from './strings';
import { useDescription } from './useDescription';

function Entries(filter: { personId?: string; upTo?: string }) {
  const t = useStrings(auditStrings);
  const format = useFormat();
  const describe = useDescription();
  const [topic, setTopic] = useState<AuditTopic | 'all'>('all');
  const query = { ...filter, topic: topic === 'all' ? undefined : topic };
  // No event tells of a new entry, so the list is read again whenever it comes into view.
  const entries = usePages(audit.list, { query }, { staleTime: 0, enabled: useInView() });

  const actorOf = ({ actor }: AuditEntry) => actor?.name ?? t.server;
  function subjectOf({ people: [person, child], email }: AuditEntry) {
    if (!person) return email;
    return child ? t.parentOf(person.name, child.name) : person.name;
  }

  return (
    <>
      <FilterBar>
        <Chips label={t.topic} choices={t.topics} value={topic} onChange={setTopic} />
      </FilterBar>
      <Paged pages={entries} empty={<EmptyLine text={t.nothing} />}>
        {(items) => (
          <Table
            label={t.title}
            items={items}
            row={(entry) => ({
              title: describe(entry.facts),
              caption: lines(subjectOf(entry), facts(format.when(entry.at), t.doneBy(actorOf(entry)))),
            })}
            columns={[
              {
                title: t.what,
                cell: (entry) => (
                  <Text variant="strong" style={{ paddingVertical: space.xs }}>
                    {describe(entry.facts)}
                  </Text>
                ),
                weight: 4,
              },
              { title: t.about, cell: subjectOf, weight: 2.5 },
              { title: t.by, cell: actorOf, weight: 2 },
              { title: t.when, cell: ({ at }) => format.when(at), weight: 2.5 },
            ]}
          />
        )}
      </Paged>
    </>
  );
}

export function AuditScreen() {
  const t = useStrings(auditStrings);
  const { done } = useStrings(commonStrings);
  const format = useFormat();
  const [{ person, upTo }, setFilter] = useState<{ person?: Person; upTo?: string }>({});
  const [filtering, setFiltering] = useState(false);
  const close = () => setFiltering(false);

  return (
    <Screen
      title={t.title}
      subtitle={facts(person?.name, upTo && t.upToDay(format.date(upTo)))}
      actions={
        <>
          {(person ?? upTo) && <Button kind="quiet" label={t.clear} onPress={() => setFilter({})} />}
          <Button kind="secondary" icon={ListFilter} label={t.filter} onPress={() => setFiltering(true)} />
        </>
      }
    >
      <Entries personId={person?.id} upTo={upTo} />
      {filtering && (
        <Dialog title={t.filter} onClose={close} actions={<Button label={done} onPress={close} />}>
          <PersonPicker
            label={t.person}
            chosen={person}
            onChange={(picked) => setFilter({ person: picked, upTo })}
          />
          <DayInput
            label={t.upTo}
            value={upTo ?? ''}
            onChange={(day) => setFilter({ person, upTo: day || undefined })}
          />
        </Dialog>
      )}
    </Screen>
  );
}

export const PersonAuditScreen = ({ id }: { id: string }) => (
  <Screen
    title={useStrings(auditStrings).title}
    subtitle={useRead(accounts.get, { params: { id } }).data?.name}
  >
    <Entries personId={id} />
  </Screen>
);
