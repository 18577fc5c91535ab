import fc from 'fast-check';
import { expect } from 'vitest';

fc.configureGlobal({ seed: 2027, numRuns: 200 });

expect.extend({
  async toBeRefused(request, code) {
    const actual = await request.then(
      () => 'success',
      (error) => error.code ?? String(error),
    );
    return { pass: actual === code, message: () => `expected the refusal "${code}", and got "${actual}"` };
  },
});
