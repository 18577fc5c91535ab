import { MAX_PICTURES, Pictures } from '@online-classes/contract';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactNode } from 'react';
import { useStrings } from '../../../core/i18n/catalogue';
import { IconButton, Row, Stack } from '../../../ui';
import { PickingProblems } from '../../files/AddFiles';
import { Picture } from '../../files/Picture';
import { Removable } from '../../files/Thumbnails';
import { usePicking } from '../../files/usePicking';
import type { Uploads } from '../../files/useUploads';
import { examStrings } from '../strings';

interface Props {
  /** Of the button that adds one. */
  label: string;
  pictures?: Pictures;
  uploads: Uploads;
  takesPaste?: boolean;
  /** It gets an edit and not a value, since an upload may end after other changes. */
  onChange: (edit: (pictures?: Pictures) => Pictures) => void;
  /** The text field that the pictures go with. */
  children: ReactNode;
}

export function PicturesField({ label, pictures = [], uploads, takesPaste, onChange, children }: Props) {
  const { figure } = useStrings(examStrings);
  const room = MAX_PICTURES - pictures.length;
  const picking = usePicking({
    purpose: uploads.purpose,
    room,
    takesPaste,
    onPicked: (files) =>
      uploads.add(files, (file) =>
        onChange((all = []) => Pictures.parse([...all, file].slice(0, MAX_PICTURES))),
      ),
  });

  return (
    <Stack gap="sm">
      <Row gap="none" style={{ alignItems: 'flex-end' }}>
        <Stack grow>{children}</Stack>
        <IconButton icon={ImagePlus} label={label} disabled={room === 0} onPress={picking.gallery} />
      </Row>
      {pictures.length > 0 && (
        <Row wrap>
          {pictures.map((picture, place) => (
            <Removable
              key={picture.id}
              name={figure(place + 1)}
              onRemove={() => onChange((all = []) => all.filter(({ id }) => id !== picture.id))}
            >
              <Picture file={picture} label={figure(place + 1)} maxHeight={120} />
            </Removable>
          ))}
        </Row>
      )}
      <PickingProblems picking={picking} />
    </Stack>
  );
}
