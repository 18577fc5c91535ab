import { catalogue } from '../../../core/i18n/catalogue';

export const recordingStrings = catalogue({
  en: {
    recordingOf: (title: string) => `Recording of ${title}`,
    youWatched: (time: string) => `You have watched ${time}`,
    preparing: 'The recording is being prepared. The batch is told when it is ready.',
    failed: 'The recording could not be prepared. Your teacher has been told.',
    failedForStaff: 'The recording could not be prepared. Try again, or upload a video of your own.',
    none: 'This class has no recording.',
    retry: 'Prepare again',
    upload: 'Upload a recording',
    replace: 'Replace recording',
    remove: 'Remove recording',
    replaceQuestion: {
      title: 'Replace this recording?',
      detail: 'The one that is here now cannot be brought back.',
      action: 'Replace',
    },
    removeQuestion: {
      title: 'Remove this recording?',
      detail: 'Students will no longer find it here. This cannot be undone.',
      action: 'Remove recording',
    },
  },
  hi: {
    recordingOf: (title) => `${title} की रिकॉर्डिंग`,
    youWatched: (time) => `आपने ${time} देखी है`,
    preparing: 'रिकॉर्डिंग तैयार हो रही है। तैयार होने पर बैच को बता दिया जाएगा।',
    failed: 'रिकॉर्डिंग नहीं बन सकी। आपके शिक्षक को बता दिया गया है।',
    failedForStaff: 'रिकॉर्डिंग नहीं बन सकी। फिर कोशिश करें, या अपना वीडियो अपलोड करें।',
    none: 'इस क्लास की रिकॉर्डिंग नहीं है।',
    retry: 'फिर तैयार करें',
    upload: 'रिकॉर्डिंग अपलोड करें',
    replace: 'रिकॉर्डिंग बदलें',
    remove: 'रिकॉर्डिंग हटाएँ',
    replaceQuestion: {
      title: 'यह रिकॉर्डिंग बदलें?',
      detail: 'अभी वाली रिकॉर्डिंग वापस नहीं आ सकेगी।',
      action: 'बदलें',
    },
    removeQuestion: {
      title: 'यह रिकॉर्डिंग हटाएँ?',
      detail: 'विद्यार्थियों को यह यहाँ नहीं मिलेगी। इसे वापस नहीं लाया जा सकता।',
      action: 'रिकॉर्डिंग हटाएँ',
    },
  },
});
