import { MAX_MESSAGE_LENGTH, MAX_MESSAGE_PHOTOS } from '@online-classes/contract';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useState } from 'react';
import { useAccount } from '../../core/context';
import { useStrings } from '../../core/i18n/catalogue';
import type { LocalFile } from '../../fileCapabilities';
import { IconButton, Input, radius, Row, Stack, TOUCH_TARGET, useAction, useColors, useWide } from '../../ui';
import { FilePicker } from '../files/FilePicker';
import { useAskBeforeLeaving } from '../files/useAskBeforeLeaving';
import { laneOf, queuedMessages } from './messageQueue';
import { chatStrings } from './strings';

const MAX_HEIGHT = 140;

interface KeyPress {
  nativeEvent: { key: string; shiftKey?: boolean; isComposing?: boolean };
  preventDefault: () => void;
}

export function Composer({ threadId, onSent }: { threadId: string; onSent: () => void }) {
  const t = useStrings(chatStrings);
  const wide = useWide();
  const { outbox, store } = useAccount();
  const draftKey = `draft/${laneOf(threadId)}`;
  const [text, setText] = useState(() => (store.get(draftKey) as string | undefined) ?? '');
  const [height, setHeight] = useState(TOUCH_TARGET);
  const [photos, setPhotos] = useState<LocalFile[]>([]);
  const [picking, setPicking] = useState(false);
  const [preparing, setPreparing] = useState(false);
  const canSend = !preparing && (text.trim() !== '' || photos.length > 0);
  useAskBeforeLeaving(photos.length > 0, 'unsent');

  function type(typed: string) {
    setText(typed);
    if (typed) store.set(draftKey, typed);
    else store.remove(draftKey);
  }

  const send = useAction(async () => {
    if (!canSend) return;
    await outbox.addWithFiles(queuedMessages, laneOf(threadId), { threadId, text: text.trim() }, photos);
    type('');
    setPhotos([]);
    setPicking(false);
    onSent();
  });

  // Only a browser reports `shiftKey`. With a Hindi input method, Enter first chooses the word.
  function sendOnEnter(press: KeyPress) {
    const { key, shiftKey, isComposing } = press.nativeEvent;
    if (key !== 'Enter' || shiftKey !== false || isComposing) return;
    press.preventDefault();
    send.run();
  }

  return (
    <Stack padding="sm" gap="sm" style={{ backgroundColor: useColors().surface }}>
      {(picking || photos.length > 0) && (
        <FilePicker
          takesPaste
          purpose="chat"
          max={MAX_MESSAGE_PHOTOS}
          files={photos}
          setFiles={setPhotos}
          onPreparing={setPreparing}
        />
      )}
      <Row gap="sm" style={{ alignItems: 'flex-end' }}>
        <IconButton icon={ImagePlus} label={t.addPhoto} onPress={() => setPicking(!picking)} />
        <Input
          multiline
          autoFocus={wide}
          aria-label={t.message}
          placeholder={t.message}
          maxLength={MAX_MESSAGE_LENGTH}
          value={text}
          onChangeText={type}
          onKeyPress={wide ? sendOnEnter : undefined}
          onContentSizeChange={({ nativeEvent }) => setHeight(nativeEvent.contentSize.height)}
          style={{
            flex: 1,
            height: text ? height : TOUCH_TARGET,
            minHeight: TOUCH_TARGET,
            maxHeight: MAX_HEIGHT,
            borderRadius: radius.card,
          }}
        />
        <IconButton
          kind="primary"
          icon={SendHorizontal}
          label={t.send}
          disabled={!canSend}
          onPress={send.run}
        />
      </Row>
    </Stack>
  );
}
