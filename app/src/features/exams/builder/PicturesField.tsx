import { MAX_PICTURES, Pictures, type SignedFile } from '@online-classes/contract';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useStrings } from '../../../core/i18n/catalogue';
import { Button, Row, Stack } from '../../../ui';
import { type Form, useField } from '../../../ui/form';
import { PickingProblems } from '../../files/AddFiles';
import { Picture } from '../../files/Picture';
import { Removable } from '../../files/Thumbnails';
import { usePicking } from '../../files/usePicking';
import type { Uploads } from '../../files/useUploads';
import { examStrings } from '../strings';
import { builderStrings } from './strings';
import { type BuilderValues, QUESTIONS } from './values';

interface Props {
  form: Form<BuilderValues>;
  index: number;
  uploads: Uploads;
}

export function PicturesField({ form, index, uploads }: Props) {
  const t = useStrings(builderStrings);
  const { figure } = useStrings(examStrings);
  const { getValues, setValue } = form.fields;
  const { value: pictures = [], change } = useField<BuilderValues, Pictures | undefined>({
    form,
    name: `${QUESTIONS}.${index}.pictures`,
  });
  const questionId = getValues(`${QUESTIONS}.${index}.id`);

  /** By now the teacher may have gone on to another question, or moved this one. */
  function addToQuestion(file: SignedFile) {
    const place = getValues(QUESTIONS).findIndex(({ id }) => id === questionId);
    const path = `${QUESTIONS}.${place}.pictures` as const;
    if (place >= 0) setValue(path, Pictures.parse([...(getValues(path) ?? []), file].slice(0, MAX_PICTURES)));
  }
  const room = MAX_PICTURES - pictures.length;
  const picking = usePicking({
    purpose: uploads.purpose,
    room,
    takesPaste: true,
    onPicked: (files) => uploads.add(files, addToQuestion),
  });

  return (
    <Stack>
      <Row wrap>
        {pictures.map((picture, place) => (
          <Removable
            key={picture.id}
            name={figure(place + 1)}
            onRemove={() => change(pictures.filter(({ id }) => id !== picture.id))}
          >
            <Picture file={picture} label={figure(place + 1)} maxHeight={120} />
          </Removable>
        ))}
        {room > 0 && <Button kind="quiet" icon={ImagePlus} label={t.addPicture} onPress={picking.gallery} />}
      </Row>
      <PickingProblems picking={picking} />
    </Stack>
  );
}
