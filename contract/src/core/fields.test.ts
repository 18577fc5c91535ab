import { expect, test } from 'vitest';
import { ENROLMENT_CODE_ALPHABET, EnrolmentCode, Instant, Phone } from './fields';

test.each([
  '+91 98765 43210',
  '098765-43210',
  '9876543210',
  '0091 (98765) 43210',
  '919876543210',
  '९८७६५४३२१०',
  '\u202a+91 98765\u00a043210\u202c',
])('%s is one phone number', (typed) => expect(Phone.parse(typed)).toBe('9876543210'));

test('a number that only looks as if it had a prefix is kept whole', () => {
  expect(Phone.parse('9198765432')).toBe('9198765432');
});

test.each(['', '98765', '5876543210', '98765432101', '+1 9876543210'])(
  '"%s" is not a mobile number',
  (typed) => {
    expect(Phone.safeParse(typed).error.issues[0].message).toBe('phone_invalid');
  },
);

test('an enrolment code has no look-alikes, and is read in any case and spacing', () => {
  expect(ENROLMENT_CODE_ALPHABET).not.toMatch(/[0O1IL2Z5S8B]/);
  expect(EnrolmentCode.parse(' acef-34 67')).toBe('ACEF3467');
});

test('an instant with an offset is held in UTC', () => {
  expect(Instant.parse('2027-01-11T10:00:00+05:30')).toBe('2027-01-11T04:30:00.000Z');
  expect(Instant.safeParse('tomorrow').success).toBe(false);
});
