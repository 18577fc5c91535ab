import { resolve } from 'node:path';
import { Email, toInstant } from '@online-classes/contract';
import { Command } from 'commander';
import * as z from 'zod';
import { transact } from '../src/core/transaction';
import { grantRole } from '../src/features/accounts/roles';
import { checkPaper } from './checkPaper';
import { checkRoster } from './checkRoster';
import { DatabaseUrl, readSettings } from './settings';
import { openMigratedDatabase, stop } from './startup';

/** npm runs a script from the project's root, wherever it was called. */
const fromCaller = (file: string) => resolve(process.env.INIT_CWD ?? '', file);

const program = new Command('npm run cli --').showHelpAfterError();

program
  .command('grant-admin')
  .description('make the holder of a Gmail or Google Workspace address an admin')
  .argument('<email>')
  .action(async (typed: string) => {
    const email = Email.safeParse(typed).data ?? stop(`"${typed}" is not an e-mail address.`);
    const { DATABASE_URL } = readSettings(z.object({ DATABASE_URL: DatabaseUrl }));
    const { db } = await openMigratedDatabase(DATABASE_URL);
    const outcome = await transact({ db, now: toInstant(Date.now()) }, (tx) =>
      grantRole(tx, { email, role: 'admin' }),
    );
    await db.destroy();
    console.log(
      outcome === 'applied'
        ? `${email} is now an admin.`
        : `${email} becomes an admin at their next sign-in. It must be a Gmail or Google Workspace address.`,
    );
  });

program
  .command('check-roster')
  .description('read a CSV or Excel roster, with no database, and print it as JSON')
  .argument('<file>', 'the roster', fromCaller)
  .action(checkRoster);

program
  .command('check-paper')
  .description('read a Word, Excel, CSV or text paper, with no database, and print it as JSON')
  .argument('<file>', 'the paper', fromCaller)
  .action(checkPaper);

await program.parseAsync();
