import { type SQL, sql } from "drizzle-orm";

const MARK = "/* prepared */";

/**
 * Has each connection parse and plan a frequent statement only once. Its text must not vary with
 * the data, and no parameter or result may be an enum, since a restore makes those types anew.
 */
export function prepared(statement: SQL): SQL {
  return sql.raw(MARK).append(statement);
}

export function preparedName(text: string): string | undefined {
  return text.startsWith(MARK) ? `${Bun.hash(text)}` : undefined;
}
