import { type FileKind, MEGABYTE } from '@online-classes/contract';
import { round } from 'es-toolkit';
import { catalogue, count } from '../../core/i18n/catalogue';

function size(bytes: number) {
  if (bytes < MEGABYTE) return `${Math.ceil(bytes / 1024)} kB`;
  const megabytes = bytes / MEGABYTE;
  return megabytes < 1024 ? `${round(megabytes, 1)} MB` : `${round(megabytes / 1024, 1)} GB`;
}

export const fileStrings = catalogue({
  en: {
    size,
    kinds: { image: 'Photo', pdf: 'PDF', video: 'Video', document: 'Document' } satisfies Record<
      FileKind,
      string
    >,
    file: 'File',
    attachments: 'Attachments',
    photoOf: (photo: number, photos: number) => `Photo ${photo} of ${photos}`,

    camera: 'Camera',
    gallery: 'Gallery',
    pasteHint: 'You can also paste a screenshot.',
    cameraDenied:
      'The app is not allowed to use the camera. Allow it in your device’s settings, or choose a photo that you already have.',
    useGallery: 'Choose from gallery',
    tapAgain: 'The camera is allowed now. Tap Camera again.',
    about: (name: string, problem: string) => `${name}: ${problem}`,
    overLimit: (actual: number, limit: number) =>
      `This file is too large: it is ${size(actual)}, and the limit is ${size(limit)}.`,
    leftOut: (amount: number) =>
      `${count(amount, 'file was', 'files were')} left out, as there is no room for more.`,
    removeFile: (name: string) => `Remove ${name}`,

    waiting: 'Waiting to send',
    waitingToUpload: 'Waiting to upload',
    uploading: 'Uploading',
    stillUploading: 'Wait for the uploads to finish, or remove them.',
    leaving: {
      unsent: {
        title: 'Leave without sending?',
        detail: 'The files that you added have not been sent.',
        action: 'Discard',
        decline: 'Stay',
      },
      uploading: {
        title: 'Stop uploading?',
        detail: 'Files that have not finished will have to be chosen again.',
        action: 'Stop and leave',
        decline: 'Keep uploading',
      },
    },
    cancelUpload: (name: string) => `Cancel the upload of ${name}`,

    enlarge: (label: string) => `Enlarge: ${label}`,
    pictureFailed: (label: string) => `${label} could not be loaded. Retry`,
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    rotate: 'Rotate',
    goToPage: 'Go to page',
    ofPages: (pages: number) => `of ${pages}`,
    pdfFailed: 'This PDF could not be opened.',
    pdfLocked: 'This PDF is locked with a password. Ask for a copy without one.',
    videoFailed: 'This video could not be played.',
    speed: 'Speed',
    download: 'Download',

    saveOfflineSized: (bytes: number) => `Save for offline (${size(bytes)})`,
    saveNamed: (title: string) => `Save ${title} for offline`,
    saving: 'Saving',
    savedOffline: 'Saved offline',
    removeSaved: (title: string) => `Remove ${title} from this device`,
    removeSavedTitle: 'Remove from this device?',
    removeSavedDetail: (title: string) => `You will need a connection to open “${title}” again.`,
    savedTitle: 'Saved for offline',
    savedTotal: (amount: number, bytes: number) => `${count(amount, 'file')} · ${size(bytes)}`,
    nothingSaved: 'Nothing is saved',
    nothingSavedDetail: 'Tap the download arrow beside a PDF or a video, and it will open with no network.',
  },
});
