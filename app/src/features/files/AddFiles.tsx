import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import { useCapabilities } from '../../core/context';
import { useStrings } from '../../core/i18n/catalogue';
import { Button, ButtonsFill, Notice, Row, Text, useWide } from '../../ui';
import { fileStrings } from './strings';
import { type Picking, type PickingOptions, usePicking } from './usePicking';

export function PickingProblems({ picking }: { picking: Picking }) {
  const t = useStrings(fileStrings);
  return (
    <>
      {picking.cameraDenied && (
        <Notice tone="warning" text={t.cameraDenied}>
          <Button kind="raised" icon={Images} label={t.useGallery} onPress={picking.gallery} />
        </Notice>
      )}
      {picking.problems.length > 0 && <Notice tone="danger" text={picking.problems.join('\n')} />}
    </>
  );
}

/** The buttons that add photos, and PDFs where the purpose takes them. */
export function AddFiles(options: PickingOptions) {
  const t = useStrings(fileStrings);
  const wide = useWide();
  const picking = usePicking(options);
  const { onPaste } = useCapabilities().pickers;

  return (
    <>
      {/* Under the buttons, a phone's footer would hide that a page was left out. */}
      <PickingProblems picking={picking} />
      {options.room > 0 && (
        <Row wrap gap="sm">
          <ButtonsFill value={!wide}>
            <Button kind="secondary" icon={Camera} label={t.camera} onPress={picking.camera} />
            <Button kind="secondary" icon={Images} label={t.gallery} onPress={picking.gallery} />
            {picking.documentTypes.includes('pdf') && (
              <Button kind="secondary" icon={FileText} label={t.kinds.pdf} onPress={picking.documents} />
            )}
          </ButtonsFill>
          {wide && options.takesPaste && onPaste && <Text variant="caption">{t.pasteHint}</Text>}
        </Row>
      )}
    </>
  );
}
