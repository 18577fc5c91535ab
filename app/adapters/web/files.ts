import { lazy } from 'react';
import type { FileCapabilities } from '../../src/fileCapabilities';
import { photos } from './photos';
import { pickers } from './pickers';
import { transfers } from './transfers';
import { VideoView } from './VideoView';

const preloadPdfView = async () => ({ default: (await import('./PdfView')).PdfView });
const PdfView = lazy(preloadPdfView);

export const fileCapabilities: FileCapabilities = {
  pickers,
  photos,
  transfers,
  VideoView,
  PdfView,
  preloadPdfView,
};
