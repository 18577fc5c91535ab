import { MAX_QUESTIONS } from '@online-classes/contract';
import type { core } from 'zod';
import { catalogue, useStrings } from './catalogue';

const validationStrings = catalogue({
  en: {
    // The contract names its own rules by these keys.
    rules: {
      required: 'This is required.',
      until_out_of_range: 'Choose a day from the first class up to 400 days after it.',
      ends_before_start: 'This must not be before the first day.',
      day_missing: 'Choose a date.',
      amount_invalid: 'Enter an amount in rupees, like 12,500.',
      amount_too_large: 'Enter ₹1,00,00,000 or less.',
      gstin_invalid: 'This is not a valid GSTIN. Check all 15 characters.',
      gstin_of_other_state: 'This GSTIN belongs to a different State.',
      phone_invalid: 'Enter a 10-digit mobile number.',
      email_invalid: 'Enter an e-mail address, like name@gmail.com.',
      link_invalid: 'Enter a web address, like https://example.com/notes.',
      code_length: 'The code has 8 letters and digits.',
      two_decimals: 'Use at most two decimal places.',
      key_missing: 'Mark the correct option.',
      value_missing: 'Enter a number, or a range like 2.3 to 2.4.',
      option_count: 'A question needs at least two options.',
      all_dropped: 'At least one question must count.',
      too_many_questions: `A test can have up to ${MAX_QUESTIONS} questions.`,
      repeated_id: 'A question or a section is here twice. Remove one.',
      closes_before_opening: 'This must not be before the opening time.',
    },
    number: 'Enter a number.',
    wholeNumber: 'Enter a whole number.',
    dateAndTime: 'Choose a date and a time.',
    atLeast: (limit: number) => `Enter ${limit} or more.`,
    atMost: (limit: number) => `Enter ${limit} or less.`,
    tooLong: (limit: number) => `Use at most ${limit} characters.`,
    tooMany: (limit: number) => `There can be at most ${limit}.`,
  },
  hi: {
    rules: {
      required: 'यह भरना ज़रूरी है।',
      until_out_of_range: 'पहली क्लास से लेकर उसके 400 दिन बाद तक की तारीख चुनें।',
      ends_before_start: 'यह पहले दिन से पहले नहीं हो सकता।',
      day_missing: 'तारीख चुनें।',
      amount_invalid: 'रकम रुपयों में लिखें, जैसे 12,500।',
      amount_too_large: '₹1,00,00,000 या उससे कम लिखें।',
      gstin_invalid: 'यह GSTIN सही नहीं है। सभी 15 अक्षर जाँचें।',
      gstin_of_other_state: 'यह GSTIN किसी दूसरे राज्य का है।',
      phone_invalid: '10 अंकों का मोबाइल नंबर लिखें।',
      email_invalid: 'ईमेल पता लिखें, जैसे name@gmail.com',
      link_invalid: 'वेब पता लिखें, जैसे https://example.com/notes',
      code_length: 'कोड में 8 अक्षर और अंक होते हैं।',
      two_decimals: 'दशमलव के बाद ज़्यादा से ज़्यादा दो अंक लिखें।',
      key_missing: 'सही विकल्प चुनें।',
      value_missing: 'संख्या लिखें, या सीमा, जैसे 2.3 to 2.4',
      option_count: 'प्रश्न में कम से कम दो विकल्प चाहिए।',
      all_dropped: 'कम से कम एक प्रश्न गिना जाना चाहिए।',
      too_many_questions: `एक टेस्ट में ${MAX_QUESTIONS} तक प्रश्न हो सकते हैं।`,
      repeated_id: 'कोई प्रश्न या खंड दो बार है। एक हटाएँ।',
      closes_before_opening: 'यह खुलने के समय से पहले नहीं हो सकता।',
    },
    number: 'संख्या लिखें।',
    wholeNumber: 'पूरी संख्या लिखें।',
    dateAndTime: 'तारीख और समय चुनें।',
    atLeast: (limit) => `${limit} या उससे ज़्यादा लिखें।`,
    atMost: (limit) => `${limit} या उससे कम लिखें।`,
    tooLong: (limit) => `ज़्यादा से ज़्यादा ${limit} अक्षर लिखें।`,
    tooMany: (limit) => `ज़्यादा से ज़्यादा ${limit} हो सकते हैं।`,
  },
});

export function useValidationText() {
  const t = useStrings(validationStrings);
  return {
    /** Words a failed check that the contract did not name. */
    ofIssue: (issue: core.$ZodRawIssue) => {
      switch (issue.code) {
        case 'too_small':
          return issue.origin === 'number' ? t.atLeast(Number(issue.minimum)) : t.rules.required;
        case 'too_big':
          return (issue.origin === 'string' ? t.tooLong : issue.origin === 'array' ? t.tooMany : t.atMost)(
            Number(issue.maximum),
          );
        case 'invalid_type':
          return issue.expected === 'int'
            ? t.wholeNumber
            : issue.expected === 'number'
              ? t.number
              : t.rules.required;
        case 'invalid_format':
          return issue.format === 'datetime' ? t.dateAndTime : t.rules.required;
        default:
          return t.rules.required;
      }
    },
    /** A message is either a rule's key or a finished sentence. */
    ofMessage: (message: string) => (t.rules as Record<string, string>)[message] ?? message,
  };
}
