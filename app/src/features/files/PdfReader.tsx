import { clamp } from 'es-toolkit';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { Suspense, useState } from 'react';
import { View } from 'react-native';
import { useCapabilities } from '../../core/context';
import { useStrings } from '../../core/i18n/catalogue';
import type { KeptFile } from '../../core/store';
import { IconButton, Input, Notice, Row, Spinner, Stack, Text, useColors } from '../../ui';
import { NoSource } from './NoSource';
import { type ShownFile, useSource } from './source';
import { fileStrings } from './strings';

const ZOOM = { least: 0.5, most: 3, step: 0.5 };

/** Fills the space that it is given. Key it by the file's id. */
export function PdfReader({ file, title }: { file: ShownFile | KeptFile; title: string }) {
  const t = useStrings(fileStrings);
  const { sunken } = useColors();
  const { PdfView } = useCapabilities();
  const source = useSource(file);
  const [{ page, pages }, setPlace] = useState({ page: 1, pages: 0 });
  const [turnTo, setTurnTo] = useState({ page });
  const [typed, setTyped] = useState<string>();
  const [zoom, setZoom] = useState(1);
  const [locked, setLocked] = useState(false);

  function turnToTyped() {
    if (Number(typed)) setTurnTo({ page: clamp(Math.round(Number(typed)), 1, pages) });
    setTyped(undefined);
  }
  /** A view may draw a page whose pictures it was refused, and raise no error. */
  function renewIfExpired(wanted: number) {
    if (!source.hasExpired()) return;
    setTurnTo({ page: wanted });
    void source.refetch();
  }
  function recover(cause: 'password' | 'other') {
    if (cause === 'password') return setLocked(true);
    setTurnTo({ page });
    source.recover();
  }

  if (locked || !source.data)
    return (
      <Stack padding="lg">
        {locked ? (
          <Notice tone="danger" text={t.pdfLocked} />
        ) : (
          <NoSource source={source} failed={t.pdfFailed} />
        )}
      </Stack>
    );
  return (
    <Stack grow gap="none">
      <View style={{ flex: 1, backgroundColor: sunken }}>
        {pages === 0 && <Spinner />}
        <Suspense>
          <PdfView
            uri={source.data.uri}
            label={title}
            turnTo={turnTo}
            zoom={zoom}
            onPage={(shown, total) => setPlace({ page: shown, pages: total })}
            onNeedsPage={renewIfExpired}
            onError={recover}
          />
        </Suspense>
      </View>
      {pages > 0 && (
        <Row justify="centre" gap="sm" padding="xs">
          <IconButton
            icon={ZoomOut}
            label={t.zoomOut}
            disabled={zoom <= ZOOM.least}
            onPress={() => setZoom(zoom - ZOOM.step)}
          />
          <Input
            aria-label={t.goToPage}
            inputMode="numeric"
            returnKeyType="go"
            selectTextOnFocus
            value={typed ?? String(page)}
            onChangeText={setTyped}
            onBlur={turnToTyped}
            style={{ width: 68, textAlign: 'center' }}
          />
          <Text muted>{t.ofPages(pages)}</Text>
          <IconButton
            icon={ZoomIn}
            label={t.zoomIn}
            disabled={zoom >= ZOOM.most}
            onPress={() => setZoom(zoom + ZOOM.step)}
          />
        </Row>
      )}
    </Stack>
  );
}
