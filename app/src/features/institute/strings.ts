import { catalogue } from '../../core/i18n/catalogue';

export const instituteStrings = catalogue({
  en: {
    title: 'Institute Settings',
    lead: 'New receipts carry these details. Receipts already issued stay as they are.',
    name: 'Institute name',
    address: 'Address',
    contact: 'Phone or e-mail (optional)',
    state: 'State',
    chooseLogo: 'Choose a logo',
    removeLogo: 'Remove logo',
    gstin: 'GSTIN (optional)',
    gstinHint: 'With a GSTIN, every fee is taken to include 18% GST, and each receipt is also a tax invoice.',
  },
});
