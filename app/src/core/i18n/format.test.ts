import { timerText } from './calendar';
import { createFormat, formatStrings } from './format';

// Just before midnight on 11 January, in India.
const format = createFormat(formatStrings.en, () => Date.parse('2027-01-11T18:29:00Z'));

// It comes first, since Luxon would remember what Intl told it.
test('dates and waits are worded without Intl', () => {
  const uses = ['DateTimeFormat', 'NumberFormat'].map((name) => jest.spyOn(Intl, name));
  expect(format.when('2027-01-17T06:30:00Z')).toBe('Sun 17 Jan, 12:00\u00a0pm');
  expect(format.days('2027-01-31', '2027-02-01')).toBe('31 Jan 2027 – 1 Feb 2027');
  expect([500, 60_000, 3_600_001, 86_400_000, 3 * 86_400_000].map(format.wait)).toEqual([
    '1 s',
    '1 min',
    '1 hr 1 min',
    '24 hr',
    '3 days',
  ]);
  for (const use of uses) expect(use).not.toHaveBeenCalled();
});

test.each([
  ['2027-01-11T11:30:00Z', 'Today, 5:00\u00a0pm'],
  ['2027-01-11T18:30:00Z', 'Tomorrow, 12:00\u00a0am'],
  ['2027-01-10T18:29:00Z', 'Yesterday, 11:59\u00a0pm'],
  ['2027-01-15T03:30:00Z', 'Fri 15 Jan, 9:00\u00a0am'],
  ['2026-01-15T03:30:00Z', '15 Jan 2026, 9:00\u00a0am'],
])('%s reads "%s"', (instant, text) => expect(format.when(instant)).toBe(text));

test('a timer rounds up, shows hours when it has them, and stops at zero', () => {
  expect([599_001, 3 * 3_600_000, -5].map(timerText)).toEqual(['10:00', '3:00:00', '00:00']);
});

test('a long list of names is cut short', () => {
  expect([[...'ABC'], [...'ABCD']].map(format.few)).toEqual(['A, B, C', 'A, B and 2 more']);
});
