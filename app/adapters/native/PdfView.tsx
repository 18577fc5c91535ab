import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';
import type { PdfViewProps } from '../../src/fileCapabilities';

const FIT_WIDTH = 0;

export const PdfView = ({ uri, turnTo, zoom, onPage, onError }: PdfViewProps) => (
  <Pdf
    source={{ uri }}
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
