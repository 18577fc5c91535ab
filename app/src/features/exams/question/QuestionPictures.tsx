import type { Pictures } from '@online-classes/contract';
import { useStrings } from '../../../core/i18n/catalogue';
import { Picture } from '../../files/Picture';
import { examStrings } from '../strings';

export function QuestionPictures({ pictures = [], small }: { pictures?: Pictures; small?: boolean }) {
  const t = useStrings(examStrings);
  return pictures.map((picture, index) => (
    <Picture key={picture.id} file={picture} label={t.figure(index + 1)} maxHeight={small ? 140 : 280} />
  ));
}
