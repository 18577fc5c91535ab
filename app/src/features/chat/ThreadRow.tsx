import type { Thread } from '@online-classes/contract';
import { useUser } from '../../core/context';
import { useStrings } from '../../core/i18n/catalogue';
import { useFormat } from '../../core/i18n/format';
import { useGo } from '../../core/routes';
import { Avatar, Badge, Row, Stack, Text, Touchable, useColors } from '../../ui';
import { chatStrings } from './strings';

/** Who the other person is to the student. */
export function useRelation({ student }: Thread) {
  const t = useStrings(chatStrings);
  return (useUser().role === 'parent' ? t.teacherOf : t.parentOf)(student.name);
}

export function ThreadRow({ thread, selected }: { thread: Thread; selected?: boolean }) {
  const { id, other, lastMessage, unread } = thread;
  const t = useStrings(chatStrings);
  const format = useFormat();
  const go = useGo();
  const { wash } = useColors().tones.accent;
  const preview = lastMessage?.text ? lastMessage.text : t.photo;
  return (
    <Touchable onPress={() => go.to('Chat', { id })} style={selected && { backgroundColor: wash }}>
      <Row padding="md">
        <Avatar name={other.name} />
        <Stack grow gap="none">
          <Row justify="between" gap="sm">
            <Text variant="strong" numberOfLines={1}>
              {other.name}
            </Text>
            <Text variant="caption" style={{ flexShrink: 0 }}>
              {lastMessage && format.day(lastMessage.sentAt)}
            </Text>
          </Row>
          <Text variant="caption" numberOfLines={1}>
            {useRelation(thread)}
          </Text>
          <Row justify="between" gap="sm">
            <Text variant={unread > 0 ? 'label' : 'caption'} numberOfLines={1}>
              {lastMessage?.senderId === other.id ? preview : t.you(preview)}
            </Text>
            {unread > 0 && <Badge tone="brand" label={t.unread(unread)} />}
          </Row>
        </Stack>
      </Row>
    </Touchable>
  );
}
