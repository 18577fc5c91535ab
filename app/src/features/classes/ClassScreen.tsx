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
  const format = useFormat();
  const go = useGo();
  const staff = isStaff(useUser());
  const { write, refresh } = useAccount();
  const { confirm } = useFeedback();
  const badge = useClassBadge()(liveClass);
  const { id, status, attendance } = liveClass;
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

  return (
    <Screen
      title={liveClass.title}
      subtitle={liveClass.subject}
      width="form"
      actions={(changeable || status === 'live') && <EnterButton liveClass={liveClass} />}
    >
      {(status === 'ended' || status === 'recorded') && <Recording liveClass={liveClass} />}
      <Card>
        <Row>{badge || <Countdown startAt={liveClass.startAt} />}</Row>
        <Fact icon={Calendar} text={format.when(liveClass.startAt)} />
        <Fact icon={Clock} text={format.minutes(liveClass.durationMin)} />
        <Fact icon={GraduationCap} text={liveClass.teacherName} />
        <Fact icon={Users} text={liveClass.batchName} />
        {attendance && <Fact icon={UserCheck} text={t.youAttended(format.minutes(attendance.minutes))} />}
      </Card>
      {changeable && (
        <Row wrap gap="sm">
          <Button kind="secondary" label={t.edit} onPress={() => go.to('EditClass', { id })} />
          <Button kind="danger" label={t.cancel} onPress={cancel} />
          {liveClass.repeats && <Button kind="danger" label={t.cancelFollowing} onPress={cancelFollowing} />}
        </Row>
      )}
      {staff && status !== 'scheduled' && status !== 'cancelled' && <Register id={id} />}
    </Screen>
  );
}

export const ClassScreen = ({ id }: { id: string }) => (
  <LoadedScreen title={useStrings(classStrings).oneClass} reading={useClass(id)}>
    {(liveClass) => <ClassPage liveClass={liveClass} />}
  </LoadedScreen>
);
