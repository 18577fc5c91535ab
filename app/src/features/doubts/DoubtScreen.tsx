import { doubts } from '@online-classes/contract';
import { useStrings } from '../../core/i18n/catalogue';
import { useRead } from '../../core/queries';
import { LoadedScreen, Screen } from '../../ui';
import { DoubtBadge } from './DoubtRow';
import { doubtStrings } from './strings';
import { Thread } from './Thread';
import { useReplyPhotos } from './useReplyPhotos';

export function DoubtScreen({ id }: { id: string }) {
  const t = useStrings(doubtStrings);
  const photos = useReplyPhotos(id);
  return (
    <LoadedScreen title={t.one} reading={useRead(doubts.get, { params: { id } })}>
      {(doubt) => (
        <Screen
          title={t.about(doubt.subject)}
          subtitle={doubt.batchName}
          status={<DoubtBadge doubt={doubt} />}
          width="form"
        >
          <Thread doubt={doubt} photos={photos} />
        </Screen>
      )}
    </LoadedScreen>
  );
}
