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
});
