import { type Doubt, doubts, isStaff } from '@online-classes/contract';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useAccount, useUser } from '../../core/context';
import { useStrings } from '../../core/i18n/catalogue';
import { useFormat } from '../../core/i18n/format';
import { usePages, useQueued } from '../../core/queries';
import { Avatar, Button, Card, Notice, Paged, Row, Stack, Text } from '../../ui';
import { WithDraft } from '../../ui/form';
import { Attachments } from '../files/Attachments';
import { QueuedFiles, QueuedStatus } from '../files/QueuedFiles';
import { laneOf, queuedReplies } from './queue';
import { ReplyForm } from './ReplyForm';
import { doubtStrings } from './strings';
import type { ReplyPhotos } from './useReplyPhotos';

interface MessageProps {
  authorName: string;
  byStudent: boolean;
  createdAt?: string;
  text: string;
  children: ReactNode;
}

function Message({ authorName, byStudent, createdAt, text, children }: MessageProps) {
  const format = useFormat();
  return (
    <Card role="article" tone={byStudent ? undefined : 'accent'}>
      <Row>
        <Avatar name={authorName} />
        <Stack grow gap="none">
          <Text variant="strong">{authorName}</Text>
          {createdAt && <Text variant="caption">{format.when(createdAt)}</Text>}
        </Stack>
      </Row>
      {text ? <Text selectable>{text}</Text> : null}
      {children}
    </Card>
  );
}

export function Thread({ doubt, photos }: { doubt: Doubt; photos: ReplyPhotos }) {
  const t = useStrings(doubtStrings);
  const user = useUser();
  const staff = isStaff(user);
  const { write } = useAccount();
  const params = { id: doubt.id };
  const replies = usePages(doubts.replies, { params, query: {} });
  const unsent = useQueued(queuedReplies, laneOf(doubt.id)).filter(
    (entry) => !replies.data?.some(({ id }) => id === entry.id),
  );
  const mayClose = staff ? doubt.state === 'answered' : doubt.state !== 'closed';

  return (
    <Stack>
      <Message {...doubt} authorName={doubt.studentName} byStudent>
        <Attachments files={doubt.files} />
      </Message>
      <Paged pages={replies} empty={!staff && doubt.state === 'open' && <Notice text={t.awaitingAnswer} />}>
        {(items) =>
          items.map((reply) => (
            <Message key={reply.id} {...reply}>
              <Attachments files={reply.files} />
            </Message>
          ))
        }
      </Paged>
      {unsent.map((entry) => (
        <Message key={entry.id} authorName={user.name} byStudent={!staff} text={entry.payload.text}>
          <QueuedFiles entry={entry} />
          <QueuedStatus entry={entry} lead={t.replyNotSent} />
        </Message>
      ))}
      <WithDraft<{ text: string }> name={laneOf(doubt.id)}>
        {(draft) => (
          <ReplyForm doubtId={doubt.id} label={staff ? t.answer : t.followUp} draft={draft} photos={photos}>
            {mayClose && (
              <Button
                kind="quiet"
                icon={Check}
                label={staff ? t.close : t.markSolved}
                onPress={() => write(doubts.close, { params })}
              />
            )}
          </ReplyForm>
        )}
      </WithDraft>
    </Stack>
  );
}
