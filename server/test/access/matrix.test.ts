import * as contract from '@online-classes/contract';
import { beforeAll, expect, test } from 'vitest';
import { aBatch, aParent } from '../factories/batches';
import { sharedInstitute } from '../harness';
import { openSocket } from '../institute';
import { ANYONE } from './callers';

// A row is [endpoint, who may call it, a function that makes a valid input aimed at `batch`, options].
// Everyone else must be refused.
const rows = Object.values(import.meta.glob('./*.rows.ts', { eager: true, import: 'rows' })).flat();

const nameOf = ({ feature, name }) => `${feature}.${name}`;
const institute = sharedInstitute();
let batch, people, operations;

beforeAll(async () => {
  batch = await aBatch(institute, { students: 2 });
  const other = await aBatch(institute);
  people = {
    ownStudent: batch.student,
    otherStudent: other.student,
    pendingParent: await aParent(institute, batch.student, 'pending'),
    approvedParent: await aParent(institute, batch.student),
    classmatesParent: await aParent(institute, batch.students[1]),
    ownTeacher: batch.teacher,
    otherTeacher: other.teacher,
    admin: institute.admin,
  };
  const { paths } = await (await fetch(`${institute.url}/api/openapi.json`)).json();
  operations = Object.values(paths).flatMap(Object.values);
});

async function sessionOf(who) {
  if (who === 'nobody') return { call: institute.call };
  return who === 'newcomer' ? institute.person(null) : institute.signedIn(people[who]);
}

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
    for (const who of ANYONE) {
      const input = await makeInput?.(institute, batch, people);
      const { call, headers } = await sessionOf(who);
      const request = options?.socket
        ? openSocket(institute.url, endpoint, input, headers)
        : call(endpoint, input);
      actual[who] = await request.then(
        () => 200,
        (error) => error.status ?? Number(/\d{3}/.exec(error.message)),
      );
      expected[who] = allowed.includes(who) ? 200 : who === 'nobody' ? 401 : 403;
    }
    expect(actual).toEqual(expected);

    const { security } = operations.find(({ operationId }) => operationId === name);
    expect(security.length === 0).toBe(allowed.includes('nobody'));
  },
);
