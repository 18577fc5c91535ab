import * as z from 'zod';
import { Profile, User } from './accounts';
import { feature } from './core/endpoint';
import { EnrolmentCode } from './core/fields';

export const onboarding = feature('onboarding', {
  setUpRole: {
    summary: 'Become a student, or a parent who asks for a link to a child',
    method: 'POST',
    path: '/me/role',
    roles: 'signedIn',
    body: z.discriminatedUnion('role', [
      Profile.extend({ role: z.literal('student') }),
      Profile.extend({ role: z.literal('parent'), childCode: EnrolmentCode }),
    ]),
    reply: User,
  },
});
