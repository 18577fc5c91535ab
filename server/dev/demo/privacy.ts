import { onboarding, privacy } from '@online-classes/contract';
import type { Stage } from './stage';

/** Someone who looked round, did not join, and asks to be forgotten. */
export async function seedPrivacy(stage: Stage) {
  stage.travelTo(stage.at(-3, 19));
  const { id, call } = await stage.signIn('tanvi.kulkarni@demo.example');
  await call(onboarding.setUpRole, {
    body: { role: 'student', name: 'Tanvi Kulkarni', phone: '9000012345' },
  });
  await call(privacy.requestDeletion, { params: { id } });
}
