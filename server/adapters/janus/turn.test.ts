import { expect, test } from 'vitest';
import { turnServer } from './turn';

test('credentials last an hour, and are signed as OpenSSL signs them', () => {
  const urls = ['turn:turn.example.in'];
  expect(turnServer({ urls, secret: 'secret' }, 'seat', 1_800_000_000_500)).toEqual({
    urls,
    username: '1800003600:seat',
    credential: 'KwDFQJrfGde6L0+8rQr63+nLNIs=',
  });
});
