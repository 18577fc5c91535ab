import { catalogue } from '../../core/i18n/catalogue';

export const notHeldStrings = catalogue({
  en: {
    question: {
      title: 'Did this class go live by mistake?',
      detail: 'Nobody will be counted as present or absent for it. You can undo this.',
      action: 'Mark as not held',
    },
    notice: 'This class was not held, and counts in nobody’s attendance.',
    countAgain: 'Count it again',
  },
  hi: {
    question: {
      title: 'क्या यह क्लास गलती से लाइव हो गई थी?',
      detail: 'इसमें किसी को हाज़िर या गैरहाज़िर नहीं गिना जाएगा। इसे बाद में बदल सकते हैं।',
      action: 'यह क्लास नहीं हुई',
    },
    notice: 'यह क्लास नहीं हुई थी, और किसी की हाज़िरी में नहीं गिनी जाती।',
    countAgain: 'इसे फिर से गिनें',
  },
});
