import { classes, type LiveClass } from '@online-classes/contract';
import { useState } from 'react';
import { useAccount, useUser } from '../../../core/context';
import { useStrings } from '../../../core/i18n/catalogue';
import { useFormat } from '../../../core/i18n/format';
import { useRead } from '../../../core/queries';
import { Loaded, Row, Stack, Text } from '../../../ui';
import { Player } from '../../files/player/Player';
import { SaveOfflineButton } from '../../files/SaveOfflineButton';
import { recordingStrings } from './strings';
import { createWatchLog } from './watching';

export function RecordingPlayer({ liveClass: { id, title } }: { liveClass: LiveClass }) {
  const t = useStrings(recordingStrings);
  const format = useFormat();
  const account = useAccount();
  const { role } = useUser();
  const [logWatching] = useState(() => createWatchLog(account, id));
  return (
    <Loaded reading={useRead(classes.recording, { params: { id } })}>
      {({ file, watchedMinutes }) =>
        file && (
          <Stack>
            <Player
              file={file}
              title={t.recordingOf(title)}
              startsPaused
              onPlayed={role === 'student' ? logWatching : undefined}
            />
            <Row wrap justify="between" gap="sm">
              <SaveOfflineButton file={file} title={t.recordingOf(title)} opens={['Class', { id }]} />
              {watchedMinutes > 0 && (
                <Text variant="caption">{t.youWatched(format.minutes(watchedMinutes))}</Text>
              )}
            </Row>
          </Stack>
        )
      }
    </Loaded>
  );
}
