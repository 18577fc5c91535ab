import { catalogue } from '../../core/i18n/catalogue';

export const instituteStrings = catalogue({
  en: {
    title: 'Institute Settings',
    lead: 'New receipts carry these details. Receipts already issued stay as they are.',
    name: 'Institute name',
    address: 'Address',
    contact: 'Phone or e-mail (optional)',
    state: 'State',
    logoHint: 'The logo shows in the app and on receipts. A square picture fits best.',
    chooseLogo: 'Choose a logo',
    removeLogo: 'Remove logo',
    gstin: 'GSTIN (optional)',
    gstinHint: 'With a GSTIN, every fee is taken to include 18% GST, and each receipt is also a tax invoice.',
  },
  hi: {
    title: 'संस्थान की सेटिंग',
    lead: 'नई रसीदों पर यह जानकारी छपेगी। जारी हो चुकी रसीदें वैसी ही रहेंगी।',
    name: 'संस्थान का नाम',
    address: 'पता',
    contact: 'फ़ोन या ईमेल (ज़रूरी नहीं)',
    state: 'राज्य',
    logoHint: 'लोगो ऐप में और रसीदों पर दिखता है। चौकोर तस्वीर सबसे अच्छी दिखती है।',
    chooseLogo: 'लोगो चुनें',
    removeLogo: 'लोगो हटाएँ',
    gstin: 'GSTIN (ज़रूरी नहीं)',
    gstinHint: 'GSTIN होने पर हर फ़ीस में 18% GST शामिल माना जाता है, और हर रसीद टैक्स इनवॉइस भी होती है।',
  },
});
