import { assignments, chat, dayInIndia, doubts, MINUTE, parents, toInstant } from '@online-classes/contract';
import { sortBy, uniqBy } from 'es-toolkit';
import { useFromClock, useUser } from '../../core/context';
import { useStrings } from '../../core/i18n/catalogue';
import { facts, useFormat } from '../../core/i18n/format';
import { usePages } from '../../core/queries';
import { useGo } from '../../core/routes';
import { Avatar, Columns, EmptyLine, ListRow, Loaded, Stack } from '../../ui';
import { LateBadge } from '../assignments/Standing';
import { ThreadRow } from '../chat/ThreadRow';
import { ClassRow } from '../classes/ClassRow';
import { NextClassCard } from '../classes/NextClassCard';
import { useClasses } from '../classes/queries';
import { DoubtRow } from '../doubts/DoubtRow';
import { parentStrings } from '../parents/strings';
import { HomeScreen, OnceInABatch } from './HomeScreen';
import { Overview, Slipping } from './Owner';
import { CurrentTests, useComingClasses } from './parts';
import { Preview, ROWS_SHOWN } from './Preview';
import { homeStrings } from './strings';

function TodaysClasses() {
  const t = useStrings(homeStrings);
  const go = useGo();
  const today = useFromClock(MINUTE, (now) => dayInIndia(toInstant(now)));
  const [past, coming] = [useClasses('past'), useComingClasses()];
  const all = coming.data && uniqBy([...(past.data ?? []), ...coming.data], ({ id }) => id);
  const data = all && sortBy(all, ['startAt']).filter(({ startAt }) => dayInIndia(startAt) === today);
  return (
    <Preview
      title={t.todaysClasses}
      onSeeAll={() => go.section('Classes')}
      reading={{ ...coming, data }}
      empty={t.noClassesToday}
      rows={Infinity}
    >
      {(liveClass) => <ClassRow key={liveClass.id} liveClass={liveClass} />}
    </Preview>
  );
}

function WorkToGrade() {
  const t = useStrings(homeStrings);
  const format = useFormat();
  const go = useGo();
  return (
    <Preview
      title={t.workToGrade}
      onSeeAll={() => go.to('GradeQueue', {})}
      reading={usePages(assignments.submissions, { query: { state: 'submitted', limit: ROWS_SHOWN } })}
      empty={t.nothingToGrade}
    >
      {({ id, assignmentId, studentName, title, submittedAt, late }) => (
        <ListRow
          key={id}
          leading={<Avatar name={studentName} />}
          title={title}
          caption={facts(studentName, format.day(submittedAt))}
          badge={late && <LateBadge />}
          onPress={() => go.to('GradeQueue', { assignmentId })}
        />
      )}
    </Preview>
  );
}

function OpenDoubts() {
  const t = useStrings(homeStrings);
  const go = useGo();
  return (
    <Preview
      title={t.openDoubts}
      onSeeAll={() => go.section('Doubts')}
      reading={usePages(doubts.list, { query: { show: 'open', limit: ROWS_SHOWN } })}
      empty={t.noOpenDoubts}
    >
      {(doubt) => <DoubtRow key={doubt.id} doubt={doubt} onPress={() => go.to('Doubt', { id: doubt.id })} />}
    </Preview>
  );
}

function UnreadChats() {
  const t = useStrings(homeStrings);
  const go = useGo();
  return (
    <Preview
      title={t.unreadChats}
      onSeeAll={() => go.section('Chats')}
      reading={usePages(chat.threads, { query: { show: 'unread', limit: ROWS_SHOWN } })}
      empty={useUser().role === 'teacher' ? t.noUnreadChats : undefined}
    >
      {(thread) => <ThreadRow key={thread.id} thread={thread} />}
    </Preview>
  );
}

function WaitingParents() {
  const t = useStrings(homeStrings);
  const { childIs } = useStrings(parentStrings);
  const go = useGo();
  const open = () => go.section('ParentLinks');
  return (
    <Preview
      title={t.waitingParents}
      onSeeAll={open}
      reading={usePages(parents.links, { query: { limit: ROWS_SHOWN } })}
    >
      {({ id, parent, child }) => (
        <ListRow
          key={id}
          leading={<Avatar name={parent.name} />}
          title={parent.name}
          caption={childIs(child.name)}
          onPress={open}
        />
      )}
    </Preview>
  );
}

function Agenda() {
  const t = useStrings(homeStrings);
  const user = useUser();
  return (
    <Stack gap="xl">
      <Loaded reading={useComingClasses()}>
        {(coming) => {
          const next = coming.find(({ teacherId }) => teacherId === user.id) ?? coming[0];
          return next ? <NextClassCard liveClass={next} /> : <EmptyLine text={t.noClasses} />;
        }}
      </Loaded>
      <Columns>
        <Stack gap="xl">
          <TodaysClasses />
          <WorkToGrade />
          <OpenDoubts />
        </Stack>
        <Stack gap="xl">
          {user.role === 'admin' && <Slipping />}
          {user.role === 'admin' && <WaitingParents />}
          <UnreadChats />
          <CurrentTests title={t.currentTests} />
        </Stack>
      </Columns>
    </Stack>
  );
}

export const StaffHome = () => (
  <HomeScreen>
    {useUser().role === 'admin' && <Overview />}
    <OnceInABatch>
      <Agenda />
    </OnceInABatch>
  </HomeScreen>
);
