import { request } from 'node:http';
import { cloneDeep, isPlainObject } from 'es-toolkit';
import { set } from 'es-toolkit/compat';
import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { aBatch } from '../factories/batches';
import { sharedInstitute } from '../harness';
import { castFor, nameOf, rows } from './cast';

const TRIES_PER_ENDPOINT = 40;

const ODD_TEXTS = [
  '',
  'a\0b',
  '\ud800',
  '%',
  "'; --",
  '__proto__',
  '😀'.repeat(3),
  'x'.repeat(5000),
  '0000-01-01',
  '0000-01-01T00:00:00Z',
  '9999-12-31',
  '9999-12-31T23:59:59Z',
  btoa('["\\u0000","1"]'),
];
const ODD_NUMBERS = [-1, 0, 0.001, 2 ** 31, 2 ** 53 - 1, 1e308];
const ODD_SHAPES = [null, true, [], [[]], {}];

const institute = sharedInstitute();
let batch, cast;

beforeAll(async () => {
  batch = await aBatch(institute, { students: 2 });
  cast = await castFor(institute, batch);
});

/** Each place in a valid input, with each odd value that could get past its first check. */
function* oddities(value, path) {
  const odd =
    {
      string: [...ODD_TEXTS, null],
      number: [...ODD_NUMBERS, null],
      undefined: [...ODD_TEXTS, ...ODD_NUMBERS],
    }[typeof value] ?? ODD_SHAPES;
  if (path.length > 1 || path[0] === 'body') for (const each of odd) yield [path, each];
  if (isPlainObject(value) || Array.isArray(value))
    for (const [key, inner] of Object.entries(value)) yield* oddities(inner, [...path, key]);
}

async function statusOf({ method, path }, { params, query, body }, headers, text = JSON.stringify(body)) {
  const encoded = (value) => encodeURIComponent(String(value).toWellFormed());
  const search = Object.entries(query).flatMap(([name, value]) =>
    value === undefined ? [] : `${name}=${encoded(value)}`,
  );
  const url = `${institute.url}/api${path.replace(/:(\w+)/g, (_, name) => encoded(params[name]))}?${search.join('&')}`;
  const response = await fetch(url, {
    method,
    body: text,
    headers: { ...headers, ...(text && { 'content-type': 'application/json' }) },
  });
  await response.arrayBuffer();
  return response.status;
}

test.each(rows.map((row) => [nameOf(row[0]), row]))(
  '%s never fails on odd input',
  async (_, [endpoint, [who], makeInput]) => {
    const { headers } = await cast.sessionOf(who);
    const unsetQuery = Object.fromEntries(
      Object.keys(endpoint.query?.shape ?? {}).map((name) => [name, undefined]),
    );
    const { params = {}, query, body } = (await makeInput?.(institute, batch, cast.people)) ?? {};
    const valid = { params, query: { ...unsetQuery, ...query }, ...(body && { body }) };
    const all = [...oddities(valid, [])];
    const size = Math.min(all.length, TRIES_PER_ENDPOINT);
    const [tries] = fc.sample(fc.shuffledSubarray(all, { minLength: size, maxLength: size }), 1);

    const failures = [];
    for (const [path, value] of tries) {
      if ((await statusOf(endpoint, set(cloneDeep(valid), path, value), headers)) >= 500)
        failures.push(`${path.join('.')} = ${JSON.stringify(value).slice(0, 40)}`);
    }
    for (const text of body ? ['{"broken', '['.repeat(20_000) + ']'.repeat(20_000)] : []) {
      if ((await statusOf(endpoint, valid, headers, text)) !== 400) failures.push(text.slice(0, 10));
    }
    expect(failures).toEqual([]);
  },
);

test('a body over the limit is refused before it is read', async () => {
  const headers = {
    ...institute.admin.headers,
    'content-type': 'application/json',
    'content-length': 100_000_000,
  };
  const response = await new Promise((resolve, reject) =>
    request(`${institute.url}/api/me`, { method: 'PUT', headers }, resolve)
      .on('error', reject)
      .flushHeaders(),
  );
  response.destroy();
  expect(response.statusCode).toBe(413);
});
