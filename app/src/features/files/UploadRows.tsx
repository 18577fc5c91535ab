import { isRefusal } from '@online-classes/contract';
import X from 'lucide-react-native/icons/x';
import { useStrings } from '../../core/i18n/catalogue';
import { commonStrings } from '../../core/i18n/common';
import { useErrorText } from '../../core/i18n/errors';
import { facts } from '../../core/i18n/format';
import { Button, IconButton, Notice, Progress, Row, Stack, Text } from '../../ui';
import { fileStrings } from './strings';
import { useProgress } from './transfer';
import { useAskBeforeLeaving } from './useAskBeforeLeaving';
import type { Upload, Uploads } from './useUploads';

function UploadRow({ file, error, retry, cancel }: Upload) {
  const t = useStrings(fileStrings);
  const common = useStrings(commonStrings);
  const errorText = useErrorText();
  const share = useProgress(file.id);
  return (
    <Stack gap="none">
      <Row justify="between">
        <Text variant="strong">{file.name}</Text>
        <IconButton icon={X} label={t.cancelUpload(file.name)} onPress={cancel} />
      </Row>
      {error ? (
        <Notice tone="danger" text={errorText(error)}>
          {!isRefusal(error, 'file_damaged') && !isRefusal(error, 'file_wrong_type') && (
            <Button
              kind="plain"
              label={isRefusal(error, 'upload_failed') ? common.retryUpload : common.retry}
              onPress={retry}
            />
          )}
        </Notice>
      ) : (
        <Progress
          label={facts(share === undefined ? t.waitingToUpload : t.uploading, t.size(file.size))}
          share={share ?? 0}
        />
      )}
    </Stack>
  );
}

/** The uploads that are not done yet. Going back while there are any asks first. */
export function UploadRows({ uploads: { unfinished } }: { uploads: Uploads }) {
  const running = unfinished.some(({ error }) => !error);
  useAskBeforeLeaving(running, 'uploading');
  return unfinished.map((upload) => <UploadRow key={upload.file.id} {...upload} />);
}
