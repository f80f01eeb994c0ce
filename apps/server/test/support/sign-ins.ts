import { apiAt } from "@shelf/test/client";

/** "ok", or the code of the refusal. */
export const outcomeOf = async (request) => (await request).error?.code ?? "ok";

export const tryToken = (shelf, { token }) => outcomeOf(apiAt(shelf.url, token).GET("/me"));

export const signIn = (shelf, { email, password }) =>
  shelf.visitor().POST("/auth/sign-in", { body: { email, password } });

export const tryPassword = (shelf, account) => outcomeOf(signIn(shelf, account));

/** Makes every `write`, such as "INSERT ON sessions", fail until the result is disposed of. */
export async function failing({ deps: { db } }, write) {
  await db.execute(
    "CREATE FUNCTION fail() RETURNS trigger LANGUAGE plpgsql AS 'BEGIN RAISE disk_full; END'",
  );
  await db.execute(`CREATE TRIGGER fail BEFORE ${write} EXECUTE FUNCTION fail()`);
  return { [Symbol.asyncDispose]: async () => await db.execute("DROP FUNCTION fail CASCADE") };
}
