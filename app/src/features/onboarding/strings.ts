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
  hi: {
    title: 'स्वागत है',
    lead: 'संस्थान को अपने बारे में बताएँ।',
    iAm: 'मैं हूँ',
    phoneHint: 'इसे सिर्फ़ संस्थान का ऑफ़िस देख सकता है।',
    proceed: 'आगे बढ़ें',
    staffHint: (email) => `शिक्षक या एडमिन हैं? संस्थान के एडमिन से ${email} को यह भूमिका देने के लिए कहें।`,
  },
});
