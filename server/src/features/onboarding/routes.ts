import { accounts, enrolment, onboarding, Refusal } from '@online-classes/contract';
import { audience } from '../../core/access';
import type { Feature } from '../../core/feature';
import { bareRoute, ownRows } from '../../core/route';
import { publish, transact } from '../../core/transaction';
import { spendGuess, studentWithCode, userColumns } from '../accounts/users';
import { requestLink } from '../parents/links';

export const onboardingFeature: Feature = {
  routes: [
    bareRoute(onboarding.setUpRole, {
      authorize: ownRows,
      async handle(ctx, { id }, { body }) {
        const { role, name, phone } = body;
        if (role === 'parent') await spendGuess(ctx);

        return transact(ctx, async (tx) => {
          const user = await tx.db
            .updateTable('users')
            .set({ role, name, phone })
            .where('id', '=', id)
            .where((eb) => eb('role', 'is', null).or('role', '=', role))
            .returning(userColumns)
            .executeTakeFirst();
          if (!user) throw new Refusal('no_access');

          if (body.role === 'parent')
            await requestLink(tx, id, (await studentWithCode(tx.db, body.childCode)).id);
          else publish(tx, await audience(tx, 'admins'), enrolment);
          publish(tx, [id], accounts.me);
          return user;
        });
      },
    }),
  ],
};
