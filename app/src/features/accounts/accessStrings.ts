import { catalogue } from '../../core/i18n/catalogue';

export const accessStrings = catalogue({
  en: {
    devices: 'Signed-in devices',
    noDevices: 'Not signed in on any device.',
    phoneApp: 'Phone app',
    unknownDevice: 'Unknown device',
    thisDevice: 'This device',
    signedInOn: (when: string) => `Signed in: ${when}`,
    alertsOn: 'Alerts are allowed',
    alertsOff: 'Alerts are not set up',
    lastUsed: (day: string) => `Last used: ${day}`,
    signOut: 'Sign out',
    signOutOn: (device: string) => `Sign out on ${device}`,
    signOutElsewhere: 'Sign out on all other devices',
    signOutEverywhere: 'Sign out everywhere',
    signedOut: 'Signed out.',

    account: 'Account',
    correct: 'Edit name and phone',
    changeRole: 'Change role',
    history: 'Audit Trail',
    disabled: 'Disabled',
    disabledNotice: 'This account is disabled, so nobody can sign in to it. All its data is kept.',
    enable: 'Enable account',
    disable: 'Disable account',
    disableQuestion: (name: string) => ({
      title: `Disable the account of ${name}?`,
      detail:
        'They are signed out everywhere, even in a class or a test, and cannot sign in until you enable it. Nothing is deleted.',
      action: 'Disable',
    }),

    lostAccount: 'Lost Google account',
    lostAccountDetail:
      'A one-time code moves this person, with all their work, to a new Google account. Make sure that you know who is asking: whoever enters the code becomes them.',
    makeCode: 'Make a one-time code',
    codeSteps: (until: string) =>
      `They sign in with the new Google account, tap “I have a one-time code” and enter this. It works once, until ${until}. Any earlier code has stopped working.`,
  },
  hi: {
    devices: 'साइन इन किए हुए डिवाइस',
    noDevices: 'किसी डिवाइस पर साइन इन नहीं है।',
    phoneApp: 'फ़ोन ऐप',
    unknownDevice: 'अनजान डिवाइस',
    thisDevice: 'यह डिवाइस',
    signedInOn: (when) => `साइन इन: ${when}`,
    alertsOn: 'अलर्ट चालू हैं',
    alertsOff: 'अलर्ट चालू नहीं हैं',
    lastUsed: (day) => `आखिरी इस्तेमाल: ${day}`,
    signOut: 'साइन आउट करें',
    signOutOn: (device) => `${device} पर साइन आउट करें`,
    signOutElsewhere: 'बाकी सभी डिवाइस पर साइन आउट करें',
    signOutEverywhere: 'हर जगह साइन आउट करें',
    signedOut: 'साइन आउट हो गया।',

    account: 'खाता',
    correct: 'नाम और फ़ोन बदलें',
    changeRole: 'भूमिका बदलें',
    history: 'बदलावों का रिकॉर्ड',
    disabled: 'बंद',
    disabledNotice: 'यह खाता बंद है, इसलिए इसमें कोई साइन इन नहीं कर सकता। इसका सारा डेटा सुरक्षित है।',
    enable: 'खाता चालू करें',
    disable: 'खाता बंद करें',
    disableQuestion: (name) => ({
      title: `${name} का खाता बंद करें?`,
      detail:
        'वे हर जगह साइन आउट हो जाएँगे, क्लास या टेस्ट के बीच में भी, और खाता चालू होने तक साइन इन नहीं कर सकेंगे। कुछ भी मिटेगा नहीं।',
      action: 'खाता बंद करें',
    }),

    lostAccount: 'Google खाता खो गया',
    lostAccountDetail:
      'वन-टाइम कोड से ये अपने सारे काम के साथ नए Google खाते पर आ जाएँगे। पक्का कर लें कि कौन माँग रहा है: जो भी कोड डालेगा, खाता उसी का हो जाएगा।',
    makeCode: 'वन-टाइम कोड बनाएँ',
    codeSteps: (until) =>
      `वे नए Google खाते से साइन इन करें, “मेरे पास वन-टाइम कोड है” दबाएँ और यह कोड डालें। यह ${until} तक, एक बार चलेगा। पिछला कोड अब नहीं चलेगा।`,
  },
});
