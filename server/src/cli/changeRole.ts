import type { Database } from "../database/queries.ts";
import { parsePhone } from "../domain/phone.ts";
import type { Role } from "../features/account/schemas.ts";
import { updateRole } from "../features/account/repository.ts";
import { CommandError } from "./runCommand.ts";

/** The shell splits a number that is typed with spaces, so `phoneArguments` are joined. */
export async function changeRole(
  database: Database,
  phoneArguments: string[],
  role: Role,
): Promise<string> {
  const phone = parsePhone(phoneArguments.join(" "))?.number;
  if (!phone) throw new CommandError("Pass one valid phone number, such as +998901234567.");
  if (!(await updateRole(database, phone, role))) {
    throw new CommandError(`No account has the phone number ${phone}. Sign in with it first.`);
  }
  return `${phone} now has the role "${role}".`;
}
