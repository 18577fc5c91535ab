import type { FileCapabilities } from '../../src/fileCapabilities';
import { PdfView } from './PdfView';
import { photos } from './photos';
import { pickers } from './pickers';
import { transfers } from './transfers';
import { VideoView } from './VideoView';

export const fileCapabilities: FileCapabilities = { pickers, photos, transfers, VideoView, PdfView };
