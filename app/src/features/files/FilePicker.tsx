import type { Dispatch, SetStateAction } from 'react';
import type { LocalFile } from '../../fileCapabilities';
import { Row, Stack } from '../../ui';
import { AddFiles } from './AddFiles';
import { LocalThumbnail, Removable } from './Thumbnails';
import type { PickingOptions } from './usePicking';

interface Props extends Pick<PickingOptions, 'purpose' | 'takesPaste' | 'onPreparing'> {
  max: number;
  files: LocalFile[];
  setFiles: Dispatch<SetStateAction<LocalFile[]>>;
}

/** Gathers files with no network, for `outbox.addWithFiles`. */
export const FilePicker = ({ max, files, setFiles, ...adding }: Props) => (
  <Stack>
    {files.length > 0 && (
      <Row wrap gap="sm">
        {files.map((file) => (
          <Removable
            key={file.uri}
            name={file.name}
            onRemove={() => setFiles((all) => all.filter((other) => other !== file))}
          >
            <LocalThumbnail file={file} uri={file.uri} />
          </Removable>
        ))}
      </Row>
    )}
    <AddFiles
      room={max - files.length}
      onPicked={(picked) => setFiles((all) => [...all, ...picked].slice(0, max))}
      {...adding}
    />
  </Stack>
);
