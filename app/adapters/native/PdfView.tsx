import { noop } from 'es-toolkit';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import Pdf, { type PdfRef } from 'react-native-pdf';
import { v4 as newId } from 'uuid';
import type { PdfViewProps } from '../../src/fileCapabilities';

const FIT_WIDTH = 0;

export function PdfView({ uri, turnTo, zoom, onPage, onError }: PdfViewProps) {
  // The library would leave a copy in the cache for each signed URL, and so for each reading.
  const [cacheFileName] = useState(() => `${newId()}.pdf`);
  useEffect(
    () => () => void BlobUtil.fs.unlink(`${BlobUtil.fs.dirs.CacheDir}/${cacheFileName}`).catch(noop),
    [cacheFileName],
  );

  // The `page` prop alone does nothing when the reader has scrolled away and asks for the same page again.
  const pdf = useRef<PdfRef>(null);
  useEffect(() => pdf.current?.setPage(turnTo.page), [turnTo]);

  return (
    <Pdf
      ref={pdf}
      source={{ uri, cacheFileName }}
      // The library's default accepts any certificate.
      trustAllCerts={false}
      page={turnTo.page}
      scale={zoom}
      minScale={0.5}
      maxScale={5}
      fitPolicy={FIT_WIDTH}
      onPageChanged={onPage}
      onError={(error) => onError(/password/i.test((error as Error).message) ? 'password' : 'other')}
      style={StyleSheet.absoluteFill}
    />
  );
}
