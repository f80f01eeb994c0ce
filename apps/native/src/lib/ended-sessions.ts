// What is left to do for sessions that have ended on this device.
import { api } from "./api/client";
import { deviceMarks } from "./storage/stores";

/** Accounts whose stores are still here though another has signed in since: each one's email, by its id. */
export const formerAccounts = deviceMarks("former.v1:");

/** The keys of sessions that have signed out here, until the server has ended them too. */
const unsentSignOuts = deviceMarks("signed-out.v1:");

export function sendSignOut(sessionKey: string): void {
  unsentSignOuts.set(sessionKey);
  api.POST("/auth/end-session", { body: { sessionKey } }).then(
    () => unsentSignOuts.remove(sessionKey),
    () => undefined,
  );
}

export function resendSignOuts(): void {
  for (const [sessionKey] of unsentSignOuts.all()) sendSignOut(sessionKey);
}
