// For a deletion request that reached the operator by e-mail. It follows the rules of DELETE /me.

import { RuleError, parseEmail } from '@naveta/rules';

import { systemClock } from '../adapters/clock.js';
import { parseDatabaseUrl, readEnvironment } from '../config/settings.js';
import { StartupError } from '../config/StartupError.js';
import { runInTransaction } from '../db/transactions.js';
import { deleteAccount } from '../features/account/deletion.js';
import { runWithDatabase } from '../openDatabase.js';
import { runCommand } from './runCommand.js';

const USAGE = 'Usage: npm run account:delete -- EMAIL [FORFEIT_BANI]';

async function deleteAccountByEmail(database, { email, forfeitBani }) {
  const context = { ...database, clock: systemClock };
  const user = await context.models.User.findOne({ where: { email } });
  if (!user) throw new StartupError(`No account has the address ${email}.`);
  try {
    await runInTransaction(context, () => deleteAccount(context, { userId: user.id, forfeitBani }));
  } catch (error) {
    if (!(error instanceof RuleError)) throw error;
    throw new StartupError(`Not deleted: ${error.code} ${JSON.stringify(error.details ?? {})}`);
  }
}

await runCommand(async () => {
  const [emailText = '', forfeitText = '0'] = process.argv.slice(2);
  const { value: email } = parseEmail(emailText);
  if (!email || !/^\d+$/.test(forfeitText)) throw new StartupError(USAGE);
  await runWithDatabase(parseDatabaseUrl(readEnvironment()), (database) =>
    deleteAccountByEmail(database, { email, forfeitBani: Number(forfeitText) }),
  );
  console.log(`Deleted the account of ${email}.`);
});
