import { afterAll, beforeAll, onTestFinished } from 'vitest';
import { startInstitute } from './institute';

/** One institute for the tests of a file, or of a `describe`. Each test makes its own batch and people in it. */
export function sharedInstitute(options) {
  const institute = {};
  beforeAll(async () => void Object.assign(institute, await startInstitute(options)));
  afterAll(() => institute.stop());
  return institute;
}

/** An institute for the running test alone. */
export async function ownInstitute(options) {
  const institute = await startInstitute(options);
  onTestFinished(institute.stop);
  return institute;
}
