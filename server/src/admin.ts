// The server's command line: `npm run admin -- <command> <arguments>`.
import { config } from 'dotenv';
import * as z from 'zod';
import { emailInput, profileInput } from '@tanawub/shared/accounts';
import { readSettings } from './config/settings';
import type { Context } from './context';
import { openContext } from './launch';
import { createOfficer } from './services/members/officers';
import { deleteAccountByEmail } from './services/membership/account-deletion';

const USAGE = `Usage:
  npm run admin -- create-officer <email> "<full name>"
  npm run admin -- delete-account <email>`;

const { email } = emailInput.shape;
const commandArguments = z.union([
  z.tuple([z.literal('create-officer'), email, profileInput.shape.fullName]),
  z.tuple([z.literal('delete-account'), email]),
]);

/** Returns the message to print. */
async function runCommand(context: Context, args: z.infer<typeof commandArguments>) {
  const [command, address, fullName] = args;
  if (command === 'delete-account') {
    await deleteAccountByEmail(context, address);
    return `Deleted the account of ${address}.`;
  }
  await createOfficer(context, address, fullName);
  return `${address} is an officer. To set a password, open Sign in, then "Forgot your password?".`;
}

const args = commandArguments.safeParse(process.argv.slice(2)).data;
if (!args) {
  console.error(USAGE);
  process.exit(2);
}

try {
  config({ quiet: true });
  const context = await openContext(readSettings(process.env));
  console.log(await runCommand(context, args));
  await context.db.$client.end();
} catch (error) {
  console.error(`${args[0]} failed:`, (error instanceof Error && error.message) || error);
  process.exit(1);
}
