import { expect } from '@playwright/test';

/** Starts a test on a device of the student's own. */
export async function startWriting(open, student, exam, options) {
  const user = await open(student, { path: `/tests/${exam.id}`, ...options });
  await user.press(/^(Start|Continue) test$/);
  await expect(user.role('timer')).toBeVisible();
  return user;
}

/** Answers from the question in view onwards, as in "AAB". */
export async function answer(user, letters) {
  for (const [index, letter] of [...letters].entries()) {
    if (index > 0) await user.press('Next');
    await user.choose(new RegExp(`^${letter}\\. `));
  }
}

export async function submit(user) {
  await user.press('All questions');
  await user.press('Submit test');
  await user.press('Submit');
}

export const expectScore = (user, score) => expect(user.role('group', `Score: ${score}`)).toBeVisible();
