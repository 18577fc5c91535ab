import { type Doubt, doubtsOverdueBefore, isStaff, MINUTE } from '@online-classes/contract';
import { truncate } from 'es-toolkit/compat';
import { useNow, useUser } from '../../core/context';
import { useStrings } from '../../core/i18n/catalogue';
import { facts, useFormat } from '../../core/i18n/format';
import { Badge, ListRow, type ListRowProps } from '../../ui';
import { Thumbnail } from '../files/Thumbnails';
import { doubtStrings } from './strings';

const TONES = { open: 'warning', overdue: 'danger', answered: 'success', closed: 'neutral' } as const;

export function DoubtBadge({ doubt: { state, waitingSince } }: { doubt: Doubt }) {
  const t = useStrings(doubtStrings);
  const now = useNow(MINUTE);
  const stage =
    isStaff(useUser()) && waitingSince && waitingSince < doubtsOverdueBefore(now) ? 'overdue' : state;
  return <Badge tone={TONES[stage]} label={t.states[stage]} />;
}

export function DoubtRow({ doubt, ...row }: { doubt: Doubt } & Pick<ListRowProps, 'selected' | 'onPress'>) {
  const t = useStrings(doubtStrings);
  const format = useFormat();
  const {
    files: [photo],
    subject,
    text,
  } = doubt;
  const when = format.when(doubt.waitingSince ?? doubt.createdAt);
  const words = isStaff(useUser())
    ? { title: doubt.studentName, caption: `${facts(subject, doubt.batchName)}\n${when}` }
    : {
        title: truncate(text, { length: 60, omission: '…' }) || t.about(subject),
        caption: facts(text && subject, when),
      };
  return (
    <ListRow
      leading={photo && <Thumbnail file={photo} side={56} />}
      badge={<DoubtBadge doubt={doubt} />}
      {...words}
      {...row}
    />
  );
}
