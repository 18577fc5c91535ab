import { catalogue } from '../../core/i18n/catalogue';

export const onboardingStrings = catalogue({
  en: {
    title: 'Welcome',
    lead: 'Tell the institute who you are.',
    iAm: 'I am a',
    phoneHint: 'Only the institute’s office can see it.',
    proceed: 'Continue',
    staffHint: (email: string) =>
      `A teacher or admin? Ask the institute’s admin to grant the role to ${email}.`,
  },
});
