import { type Announcement, announcements } from '@online-classes/contract';
import { noop } from 'es-toolkit';
import Pencil from 'lucide-react-native/icons/pencil';
import UserRound from 'lucide-react-native/icons/user-round';
import Users from 'lucide-react-native/icons/users';
import { useEffect } from 'react';
import { useAccount, useOnline } from '../../core/context';
import { useStrings } from '../../core/i18n/catalogue';
import { commonStrings } from '../../core/i18n/common';
import { facts, useFormat } from '../../core/i18n/format';
import { useRead } from '../../core/queries';
import { useGo } from '../../core/routes';
import { useInView } from '../../core/useInView';
import { Button, Card, Divider, Fact, Heading, LoadedScreen, Row, Screen, Text, useFeedback } from '../../ui';
import { TypeTag } from './AnnouncementRow';
import { announcementStrings } from './strings';

function AnnouncementPage({ announcement }: { announcement: Announcement }) {
  const { id, type, title, body, authorName, createdAt, editedAt, batches, unread, editable } = announcement;
  const t = useStrings(announcementStrings);
  const common = useStrings(commonStrings);
  const format = useFormat();
  const go = useGo();
  const { call, write, refresh } = useAccount();
  const { confirm } = useFeedback();

  const [inView, online] = [useInView(), useOnline()];
  useEffect(() => {
    if (unread && inView && online) write(announcements.markRead, { body: { id } }).catch(noop);
  }, [write, id, unread, inView, online]);

  async function remove() {
    if (!(await confirm({ ...t.removeQuestion, destructive: true }))) return;
    await call(announcements.remove, { params: { id } });
    go.section('Announcements');
    await refresh(announcements);
  }

  const actions = editable && (
    <>
      <Button kind="danger" label={common.remove} onPress={remove} />
      <Button kind="secondary" label={common.edit} onPress={() => go.to('EditAnnouncement', { id })} />
    </>
  );

  return (
    <Screen title={t.announcement} width="form" actions={actions}>
      <Card>
        <Row>
          <TypeTag type={type} />
        </Row>
        <Heading variant="title">{title}</Heading>
        {body ? <Text selectable>{body}</Text> : null}
        <Divider />
        <Fact icon={UserRound} text={facts(authorName, format.when(createdAt))} />
        {editedAt && <Fact icon={Pencil} text={t.corrected(format.when(editedAt))} />}
        <Fact icon={Users} text={batches.map(({ name }) => name).join(', ')} />
      </Card>
    </Screen>
  );
}

export const AnnouncementScreen = ({ id }: { id: string }) => (
  <LoadedScreen
    title={useStrings(announcementStrings).announcement}
    reading={useRead(announcements.get, { params: { id } })}
  >
    {(announcement) => <AnnouncementPage announcement={announcement} />}
  </LoadedScreen>
);
