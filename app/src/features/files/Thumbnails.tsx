import type { FileKind } from '@online-classes/contract';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { Image, View } from 'react-native';
import { useStrings } from '../../core/i18n/catalogue';
import { radius, Stack, Text, TOUCH_TARGET, Touchable, useColors } from '../../ui';
import { Enlargeable } from './Enlargeable';
import { KIND_ICONS } from './icons';
import { guessKind } from './prepare';
import { type ShownFile, useSource } from './source';
import { fileStrings } from './strings';

const SIDE = 92;

interface SquareProps {
  kind: FileKind;
  name?: string;
  uri?: string;
  side?: number;
  onError: () => void;
}

/** The picture if there is one to show, and otherwise the file's icon. */
function Square({ kind, name, uri, side = SIDE, onError }: SquareProps) {
  const { sunken, muted, line } = useColors();
  const Icon = KIND_ICONS[kind];
  const box = { width: side, height: side, borderRadius: radius.field, backgroundColor: sunken };
  if (kind === 'image' && uri)
    return <Image source={{ uri }} onError={onError} style={[box, { borderWidth: 1, borderColor: line }]} />;
  return (
    <Stack centred gap="xs" padding="xs" style={[box, { justifyContent: 'center' }]}>
      <Icon size={22} color={muted} />
      {name && (
        <Text variant="tag" muted centred numberOfLines={2}>
          {name}
        </Text>
      )}
    </Stack>
  );
}

/** A stored file, small. With a `side` it leads a row, and shows no name. */
export function Thumbnail({ file, side }: { file: ShownFile; side?: number }) {
  const source = useSource(file, true);
  return (
    <Square
      kind={file.kind}
      name={side ? undefined : file.name}
      uri={source.data?.uri}
      side={side}
      onError={source.recover}
    />
  );
}

/** A file that is still only on this device. A photo enlarges, so that its sender can check that it is legible. */
export function LocalThumbnail({ file, uri }: { file: { name: string; type: string }; uri?: string }) {
  const [unreadable, setUnreadable] = useState(false);
  const kind = guessKind(file) ?? 'pdf';
  const shown = kind === 'image' && !unreadable ? uri : undefined;
  const square = <Square kind={kind} name={file.name} uri={shown} onError={() => setUnreadable(true)} />;
  if (!shown) return square;
  return (
    <Enlargeable uri={shown} label={file.name}>
      {square}
    </Enlargeable>
  );
}

export function Removable({
  name,
  onRemove,
  children,
}: {
  name: string;
  onRemove: () => void;
  children: ReactNode;
}) {
  const t = useStrings(fileStrings);
  const { text, surface } = useColors();
  return (
    <View style={{ maxWidth: '100%' }}>
      {children}
      <Touchable
        aria-label={t.removeFile(name)}
        onPress={onRemove}
        style={{
          position: 'absolute',
          top: -6,
          right: -6,
          width: TOUCH_TARGET,
          height: TOUCH_TARGET,
          alignItems: 'flex-end',
        }}
      >
        <View style={{ padding: 5, borderRadius: radius.pill, backgroundColor: text }}>
          <X size={16} color={surface} />
        </View>
      </Touchable>
    </View>
  );
}
