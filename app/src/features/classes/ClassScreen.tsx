import { classes, isStaff, type LiveClass, timetable } from '@online-classes/contract';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import UserCheck from 'lucide-react-native/icons/user-check';
import Users from 'lucide-react-native/icons/users';
import { useAccount, useUser } from '../../core/context';
import { useStrings } from '../../core/i18n/catalogue';
import { facts, useFormat } from '../../core/i18n/format';
import { usePages } from '../../core/queries';
import { useGo } from '../../core/routes';
import {
  Avatar,
  Button,
  Card,
  EmptyLine,
  Fact,
  LoadedScreen,
  Notice,
  Paged,
  Row,
  Screen,
  Section,
  Table,
  useFeedback,
} from '../../ui';
import { AttendanceBadge, useClassBadge } from './ClassBadge';
import { EnterButton } from './EnterButton';
import { Countdown } from './NextClassCard';
import { notHeldStrings } from './notHeldStrings';
import { useClass } from './queries';
import { Recording } from './recording/Recording';
import { classStrings } from './strings';

function Register({ id }: { id: string }) {
  const t = useStrings(classStrings);
  const format = useFormat();
  return (
    <Section title={t.attendance}>
      <Paged
        pages={usePages(classes.attendance, { params: { id }, query: {} })}
        empty={<EmptyLine text={t.nobodyEnrolled} />}
      >
        {(students) => (
          <Table
            label={t.attendance}
            items={students}
            row={({ name, attendance, watchedMinutes }) => ({
              leading: <Avatar name={name} />,
              title: name,
              caption: facts(
                t.minutesLive(format.minutes(attendance.minutes)),
                watchedMinutes > 0 && t.minutesRecorded(format.minutes(watchedMinutes)),
              ),
              trailing: <AttendanceBadge attendance={attendance} />,
            })}
            columns={[
              { title: t.student, cell: ({ name }) => name, weight: 2 },
              { title: t.attended, cell: ({ attendance }) => format.minutes(attendance.minutes) },
              { title: t.attendance, cell: ({ attendance }) => <AttendanceBadge attendance={attendance} /> },
              { title: t.watched, cell: ({ watchedMinutes }) => format.minutes(watchedMinutes) },
            ]}
          />
        )}
      </Paged>
    </Section>
  );
}

function ClassPage({ liveClass }: { liveClass: LiveClass }) {
  const t = useStrings(classStrings);
  const mistake = useStrings(notHeldStrings);
  const format = useFormat();
  const go = useGo();
  const staff = isStaff(useUser());
  const { write, refresh } = useAccount();
  const { confirm } = useFeedback();
  const badge = useClassBadge()(liveClass);
  const { id, status, attendance, notHeld, standsIn } = liveClass;
  const over = status === 'ended' || status === 'recorded';
  const changeable = staff && status === 'scheduled';

  async function cancelFollowing() {
    if (!(await confirm({ ...t.cancelQuestion, title: t.cancelFollowingTitle, destructive: true }))) return;
    await write(timetable.cancelFollowing, { params: { id } });
    await refresh(classes);
  }

  async function cancel() {
    if (await confirm({ ...t.cancelQuestion, destructive: true }))
      await write(classes.cancel, { params: { id } });
  }

  const setNotHeld = (to: boolean) => write(classes.setNotHeld, { params: { id }, body: { notHeld: to } });
  async function markNotHeld() {
    if (await confirm(mistake.question)) await setNotHeld(true);
  }

  return (
    <Screen
      title={liveClass.title}
      subtitle={liveClass.subject}
      width="form"
      actions={(changeable || status === 'live') && <EnterButton liveClass={liveClass} />}
    >
      {notHeld && (
        <Notice text={mistake.notice}>
          {staff && <Button kind="raised" label={mistake.countAgain} onPress={() => setNotHeld(false)} />}
        </Notice>
      )}
      {over && <Recording liveClass={liveClass} />}
      <Card>
        <Row>{badge || <Countdown startAt={liveClass.startAt} />}</Row>
        <Fact icon={Calendar} text={format.when(liveClass.startAt)} />
        <Fact icon={Clock} text={format.minutes(liveClass.durationMin)} />
        <Fact icon={GraduationCap} text={liveClass.teacherName} />
        <Fact icon={Users} text={liveClass.batchName} />
        {attendance && <Fact icon={UserCheck} text={t.youAttended(format.minutes(attendance.minutes))} />}
      </Card>
      {!staff && status === 'scheduled' && !badge && <Notice text={t.howToJoin} />}
      {changeable && (
        <Row wrap gap="sm">
          {!standsIn && <Button kind="secondary" label={t.edit} onPress={() => go.to('EditClass', { id })} />}
          <Button kind="danger" label={t.cancel} onPress={cancel} />
          {liveClass.repeats && !standsIn && (
            <Button kind="danger" label={t.cancelFollowing} onPress={cancelFollowing} />
          )}
        </Row>
      )}
      {staff && over && !notHeld && (
        <Row>
          <Button kind="secondary" label={mistake.question.action} onPress={markNotHeld} />
        </Row>
      )}
      {staff && (over || status === 'live') && !notHeld && <Register id={id} />}
    </Screen>
  );
}

export const ClassScreen = ({ id }: { id: string }) => (
  <LoadedScreen title={useStrings(classStrings).oneClass} reading={useClass(id)}>
    {(liveClass) => <ClassPage liveClass={liveClass} />}
  </LoadedScreen>
);
