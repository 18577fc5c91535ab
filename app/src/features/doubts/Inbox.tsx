import { doubts } from '@online-classes/contract';
import { pick } from 'es-toolkit';
import { useState } from 'react';
import { useStrings } from '../../core/i18n/catalogue';
import { usePages, useRead } from '../../core/queries';
import { useGo } from '../../core/routes';
import { Chips, Columns, EmptyState, FilterBar, List, Loaded, Paged, Screen, useWide } from '../../ui';
import { BatchFilter } from '../batches/BatchFilter';
import { useMyBatches } from '../batches/queries';
import { DoubtRow } from './DoubtRow';
import { doubtStrings } from './strings';
import { Thread } from './Thread';
import { type ReplyPhotos, useReplyPhotos } from './useReplyPhotos';

const ThreadBeside = ({ id, photos }: { id: string; photos: ReplyPhotos }) => (
  <Loaded reading={useRead(doubts.get, { params: { id } })}>
    {(doubt) => <Thread doubt={doubt} photos={photos} />}
  </Loaded>
);

export function Inbox() {
  const t = useStrings(doubtStrings);
  const go = useGo();
  const wide = useWide();
  const [show, setShow] = useState<keyof typeof t.states>('open');
  const [batchId, setBatchId] = useState<string>();
  const [subject, setSubject] = useState('');
  const listed = usePages(doubts.list, { query: { show, batchId, subject: subject || undefined } });
  const subjects = useMyBatches().data?.flatMap(({ course }) => course.subjects) ?? [];

  // An answered doubt leaves the list and stays open beside it, so that the teacher can add to the answer.
  const filter = [show, batchId, subject].join();
  const [opened, setOpened] = useState<{ id: string; filter: string }>();
  const openId = opened?.filter === filter ? opened.id : undefined;
  const first = listed.data?.[0];
  if (!openId && first) setOpened({ id: first.id, filter });
  const photos = useReplyPhotos(openId);

  return (
    <Screen title={t.inbox} page={wide ? openId : undefined}>
      <FilterBar>
        <Chips
          label={t.show}
          choices={pick(t.states, ['open', 'overdue', 'answered', 'closed'])}
          value={show}
          onChange={setShow}
        />
      </FilterBar>
      <FilterBar picker={<BatchFilter compact onChange={setBatchId} />}>
        <Chips
          label={t.subject}
          choices={Object.fromEntries(['', ...subjects].map((name) => [name, name || t.allSubjects]))}
          value={subject}
          onChange={setSubject}
        />
      </FilterBar>
      <Columns weights={[1, 1.2]}>
        <Paged pages={listed} empty={<EmptyState title={t.inboxEmpty} detail={t.inboxEmptyDetail} />}>
          {(items) => (
            <List>
              {items.map(({ id, ...doubt }) => (
                <DoubtRow
                  key={id}
                  doubt={{ id, ...doubt }}
                  selected={wide && id === openId}
                  onPress={() => (wide ? setOpened({ id, filter }) : go.to('Doubt', { id }))}
                />
              ))}
            </List>
          )}
        </Paged>
        {wide && openId && <ThreadBeside key={openId} id={openId} photos={photos} />}
      </Columns>
    </Screen>
  );
}
