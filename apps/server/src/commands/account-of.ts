import type { Infrastructure } from "@shelf/core/infrastructure";
import { findAccountId } from "@shelf/db/queries/accounts";
import { tidyEmail } from "@shelf/rules/account";

/** The id of the account whose email the operator typed. */
export async function accountOf({ db }: Infrastructure, email: string): Promise<string> {
  const id = await findAccountId(db, tidyEmail(email));
  if (!id) throw new Error(`No account has the email ${email}`);
  return id;
}
