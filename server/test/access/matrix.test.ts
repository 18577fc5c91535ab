import * as contract from '@online-classes/contract';
import { difference, intersection } from 'es-toolkit';
import { beforeAll, expect, test } from 'vitest';
import { aBatch } from '../factories/batches';
import { sharedInstitute } from '../harness';
import { openSocket } from '../people';
import { ANYONE } from './callers';
import { castFor, nameOf, rows } from './cast';

// Each endpoint is called as each kind of caller, and must refuse all whom its row does not name.

const institute = sharedInstitute();
let batch, people, sessionOf, operations;

beforeAll(async () => {
  batch = await aBatch(institute, { students: 2 });
  ({ people, sessionOf } = await castFor(institute, batch));
  const { paths } = await (await fetch(`${institute.url}/api/openapi.json`)).json();
  operations = Object.values(paths).flatMap(Object.values);
});

test('every endpoint of the contract is served, and has a row', () => {
  const declared = Object.values(contract)
    .flatMap((value) => (value.constructor === Object ? Object.values(value) : []))
    .filter((value) => value?.feature && value.path)
    .map(nameOf)
    .sort();
  expect(operations.map(({ operationId }) => operationId).sort()).toEqual(declared);
  expect(rows.map(([endpoint]) => nameOf(endpoint)).sort()).toEqual(declared);
});

test.each(rows.map((row) => [nameOf(row[0]), row]))(
  '%s',
  async (name, [endpoint, allowed, makeInput, options]) => {
    const [expected, actual] = [{}, {}];
    // The refused share one input with the first who is allowed, which proves that it was a valid one.
    let input;
    for (const who of [...difference(ANYONE, allowed), ...intersection(ANYONE, allowed)]) {
      input ??= await makeInput?.(institute, batch, people);
      const { call, headers } = await sessionOf(who);
      const request = options?.socket
        ? openSocket(institute.url, endpoint, input, headers)
        : call(endpoint, input);
      actual[who] = await request.then(
        () => 200,
        (error) => error.status ?? Number(/\d{3}/.exec(error.message)),
      );
      expected[who] = allowed.includes(who) ? 200 : who === 'nobody' ? 401 : 403;
      if (actual[who] === 200 && endpoint.method !== 'GET') input = undefined;
    }
    expect(actual).toEqual(expected);

    const { security } = operations.find(({ operationId }) => operationId === name);
    expect(security.length === 0).toBe(allowed.includes('nobody'));
  },
);
