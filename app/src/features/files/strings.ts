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
  hi: {
    size,
    kinds: { image: 'फ़ोटो', pdf: 'PDF', video: 'वीडियो', document: 'दस्तावेज़' },
    file: 'फ़ाइल',
    attachments: 'साथ की फ़ाइलें',
    photoOf: (photo, photos) => `${photos} में से फ़ोटो ${photo}`,
    camera: 'कैमरा',
    gallery: 'गैलरी',
    pasteHint: 'आप स्क्रीनशॉट पेस्ट भी कर सकते हैं।',
    cameraDenied: 'ऐप को कैमरे की अनुमति नहीं है। डिवाइस की सेटिंग में अनुमति दें, या पहले से मौजूद फ़ोटो चुनें।',
    useGallery: 'गैलरी से चुनें',
    tapAgain: 'कैमरे की अनुमति मिल गई। कैमरा फिर दबाएँ।',
    about: (name, problem) => `${name}: ${problem}`,
    overLimit: (actual, limit) => `यह फ़ाइल बहुत बड़ी है: यह ${size(actual)} की है, और सीमा ${size(limit)} है।`,
    leftOut: (amount) => `और जगह न होने से ${count(amount, 'फ़ाइल छूट गई', 'फ़ाइलें छूट गईं')}।`,
    removeFile: (name) => `${name} हटाएँ`,

    waiting: 'भेजना बाकी',
    waitingToUpload: 'अपलोड बाकी',
    uploading: 'अपलोड हो रहा है',
    stillUploading: 'अपलोड पूरे होने दें, या उन्हें हटा दें।',
    leaving: {
      unsent: {
        title: 'बिना भेजे जाएँ?',
        detail: 'आपकी जोड़ी हुई फ़ाइलें भेजी नहीं गई हैं।',
        action: 'छोड़ दें',
        decline: 'यहीं रहें',
      },
      uploading: {
        title: 'अपलोड रोकें?',
        detail: 'जो फ़ाइलें पूरी नहीं हुईं, उन्हें फिर चुनना होगा।',
        action: 'रोककर जाएँ',
        decline: 'अपलोड होने दें',
      },
    },
    cancelUpload: (name) => `${name} का अपलोड रद्द करें`,

    enlarge: (label) => `बड़ा करें: ${label}`,
    pictureFailed: (label) => `${label} लोड नहीं हुई। फिर कोशिश करें`,
    zoomIn: 'बड़ा करें',
    zoomOut: 'छोटा करें',
    rotate: 'घुमाएँ',
    goToPage: 'इस पन्ने पर जाएँ',
    ofPages: (pages) => `/ ${pages}`,
    pdfFailed: 'यह PDF नहीं खुल सकी।',
    pdfLocked: 'इस PDF पर पासवर्ड लगा है। बिना पासवर्ड की कॉपी माँगें।',
    videoFailed: 'यह वीडियो नहीं चल सका।',
    speed: 'रफ़्तार',
    download: 'डाउनलोड करें',

    saveOfflineSized: (bytes) => `ऑफ़लाइन सेव करें (${size(bytes)})`,
    saveNamed: (title) => `${title} ऑफ़लाइन सेव करें`,
    saving: 'सेव हो रहा है',
    savedOffline: 'ऑफ़लाइन सेव है',
    removeSaved: (title) => `${title} को इस डिवाइस से हटाएँ`,
    removeSavedTitle: 'इस डिवाइस से हटाएँ?',
    removeSavedDetail: (title) => `“${title}” को फिर खोलने के लिए इंटरनेट चाहिए होगा।`,
    savedTitle: 'ऑफ़लाइन सेव',
    savedTotal: (amount, bytes) => `${count(amount, 'फ़ाइल', 'फ़ाइलें')} · ${size(bytes)}`,
    nothingSaved: 'कुछ सेव नहीं है',
    nothingSavedDetail: 'PDF या वीडियो के पास डाउनलोड का तीर दबाएँ, फिर वह बिना इंटरनेट के खुलेगा।',
  },
});
