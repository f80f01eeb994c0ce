// A message is stored on the device before it is sent, and stays there until the server has it.
import { atom } from "jotai";

import { api, unwrap } from "@/lib/api/client";
import { ApiFailure } from "@/lib/api/failure";
import { failureMessage } from "@/lib/api/failure-messages";
import { newId } from "@/lib/new-id";
import { preferenceAtom } from "@/lib/preference";
import { accountIdAtom } from "@/lib/session-state";
import { dispatchFrame } from "@/lib/socket";
import { store } from "@/lib/store";

export interface UnsentMessage {
  id: string;
  conversationId: string;
  body: string;
  /** `final` is the server's own no, which only the user's Retry asks again. */
  failure?: { words: string; final: boolean };
}

export const unsentAtom = preferenceAtom<UnsentMessage[]>("chat.unsent.v1", [], {
  acrossTabs: true,
});
const sendingAtom = atom(false);

function change(update: (unsent: UnsentMessage[]) => UnsentMessage[]): void {
  store.set(unsentAtom, update(store.get(unsentAtom)));
}

/** All of a conversation's messages fail and retry together, so that they keep their order. */
function setFailure(conversationId: string, failure: UnsentMessage["failure"]): void {
  change((unsent) =>
    unsent.map((one) => (one.conversationId === conversationId ? { ...one, failure } : one)),
  );
}

function isFinal(error: unknown): boolean {
  return error instanceof ApiFailure && [400, 403, 404, 409, 410].includes(error.status);
}

async function deliver({ id, conversationId, body }: UnsentMessage): Promise<void> {
  const sender = store.get(accountIdAtom);
  const request = { params: { path: { id: conversationId } }, body: { body, messageId: id } };
  const outcome = await unwrap(api.POST("/conversations/{id}/messages", request)).then(
    (message) => ({ message }),
    (error: unknown) => ({ error }),
  );
  if (store.get(accountIdAtom) !== sender) return;
  if ("error" in outcome) {
    setFailure(conversationId, {
      words: failureMessage(outcome.error),
      final: isFinal(outcome.error),
    });
  } else {
    dispatchFrame({ type: "message:new", message: outcome.message });
    discardUnsent(id);
  }
}

async function sendInOrder(): Promise<void> {
  const next = store.get(unsentAtom).find(({ failure }) => !failure);
  if (!next || store.get(sendingAtom)) return;
  store.set(sendingAtom, true);
  await deliver(next);
  store.set(sendingAtom, false);
  await sendInOrder();
}

export function discardUnsent(id: string): void {
  change((unsent) => unsent.filter((one) => one.id !== id));
}

export function retryUnsent(conversationId: string): void {
  setFailure(conversationId, undefined);
  void sendInOrder();
}

export function queueMessage(conversationId: string, body: string): void {
  change((unsent) => [...unsent, { id: newId(), conversationId, body }]);
  retryUnsent(conversationId);
}

/** The message's id makes a repeat harmless, in case the first try arrived and its answer did not. */
export function resendUnanswered(): void {
  for (const { conversationId, failure } of store.get(unsentAtom)) {
    if (!failure?.final) retryUnsent(conversationId);
  }
}
