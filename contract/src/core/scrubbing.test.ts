import { expect, test } from 'vitest';
import { scrubbed } from './scrubbing';

test.each([
  ['invalid input syntax for type uuid: "Asha "A"\nRao"', 'invalid input syntax for type uuid: "…"'],
  ['GET /transfer?grant=eyJr&signature=abc failed', 'GET /transfer?… failed'],
  ['postgres://owner:hunter2@db:5432/classes', 'postgres://db:5432/classes'],
  ['No mailbox for asha.rao+1@gmail.com', 'No mailbox for [e-mail]'],
  [`/pay/${'aB3_-'.repeat(9)}`, '/pay/[token]'],
  ['+91 98765 43210, 098765-43210, +919876543210', '+91 [phone], [phone], +[phone]'],
])('%s is scrubbed', (message, expected) => {
  expect(scrubbed(message)).toBe(expected);
});

test.each([
  'Server listening at http://127.0.0.1:3000',
  'Nothing was recorded of the class 7f3c2a90-1b2c-4d5e-8f90-987654321012',
])('%s stays whole', (message) => {
  expect(scrubbed(message)).toBe(message);
});
