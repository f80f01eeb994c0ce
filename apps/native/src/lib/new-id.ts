import { getRandomValues } from "expo-crypto";

/** A random UUID. Browsers offer `randomUUID` only on HTTPS and localhost. */
export function newId(): string {
  const bytes = getRandomValues(new Uint8Array(36));
  return "xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx".replace(/[xy]/g, (digit, at: number) => {
    const random = bytes[at] ?? 0;
    return (digit === "x" ? random % 16 : 8 + (random % 4)).toString(16);
  });
}
