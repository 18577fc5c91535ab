import type { AlertToggle } from '@online-classes/contract';
import { catalogue } from '../../core/i18n/catalogue';

export const notificationStrings = catalogue({
  en: {
    markAllRead: 'Mark all as read',
    unread: 'New',
    empty: 'Nothing new',
    emptyDetail: 'News from the institute will appear here.',

    alerts: 'Alerts',
    allow: 'Allow',
    notNow: 'Not now',
    openSettings: 'Open settings',
    permissions: {
      askable: 'Allow alerts, so that you miss no class or reply.',
      inexact: 'Class reminders may come late. Allow “Alarms & reminders” to get them on time.',
      blocked: 'Alerts are blocked in this device’s settings, so they show only inside the app.',
      unsupported:
        'This browser shows alerts only inside the app. On an iPhone, add the app to the Home Screen.',
    },
    togglesHint: 'What you switch off still appears under Notifications.',
    toggles: {
      reminders: 'Class reminders',
      classes: 'Schedule and recordings',
      announcements: 'Announcements',
      study: 'Study material',
      exams: 'Tests and results',
      assignments: 'Assignments',
      doubts: 'Doubts',
      chat: 'Chat messages',
      fees: 'Fees',
      account: 'Courses, batches and parent links',
    } satisfies Record<AlertToggle, string>,
  },
  hi: {
    markAllRead: 'सब पढ़ लिया',
    unread: 'नई',
    empty: 'कुछ नया नहीं',
    emptyDetail: 'संस्थान की खबरें यहाँ दिखेंगी।',
    alerts: 'अलर्ट',
    allow: 'अनुमति दें',
    notNow: 'अभी नहीं',
    openSettings: 'सेटिंग खोलें',
    permissions: {
      askable: 'अलर्ट की अनुमति दें, ताकि कोई क्लास या जवाब न छूटे।',
      inexact: 'क्लास के रिमाइंडर देर से आ सकते हैं। समय पर पाने के लिए “अलार्म और रिमाइंडर” की अनुमति दें।',
      blocked: 'इस डिवाइस की सेटिंग में अलर्ट बंद हैं, इसलिए वे सिर्फ़ ऐप के अंदर दिखेंगे।',
      unsupported: 'यह ब्राउज़र अलर्ट सिर्फ़ ऐप के अंदर दिखाता है। iPhone पर ऐप को होम स्क्रीन में जोड़ें।',
    },
    togglesHint: 'जो आप बंद करेंगे, वह भी सूचनाओं में दिखता रहेगा।',
    toggles: {
      reminders: 'क्लास के रिमाइंडर',
      classes: 'टाइम टेबल और रिकॉर्डिंग',
      announcements: 'घोषणाएँ',
      study: 'पढ़ाई की सामग्री',
      exams: 'टेस्ट और रिज़ल्ट',
      assignments: 'असाइनमेंट',
      doubts: 'डाउट',
      chat: 'चैट के संदेश',
      fees: 'फ़ीस',
      account: 'कोर्स, बैच और अभिभावक लिंक',
    },
  },
});
