// A message is stored on the device before it is sent, and stays there until the server has it.
import { atom } from "jotai";

import { api, unwrap } from "@/lib/api/client";
import { ApiFailure } from "@/lib/api/failure";
import { failureMessage } from "@/lib/api/failure-messages";
import { newId } from "@/lib/new-id";
import { preferenceList } from "@/lib/preference";
import { accountIdAtom } from "@/lib/session-state";
import { dispatchFrame } from "@/lib/socket";
import { store } from "@/lib/store";
import { isBoolean, isString, objectOf, optional } from "@shelf/rules/guards";

interface Failure {
  words: string;
  /** The server refused it, so only the user's Retry sends it again. */
  final: boolean;
}

export interface UnsentMessage {
  id: string;
  conversationId: string;
  body: string;
  failure?: Failure;
}

const unsent = preferenceList(
  "chat.unsent.v2",
  objectOf<UnsentMessage>({
    id: isString,
    conversationId: isString,
    body: isString,
    failure: optional(objectOf<Failure>({ words: isString, final: isBoolean })),
  }),
);
export const unsentAtom = unsent.atom;
export const discardUnsent = unsent.remove;

const sendingAtom = atom(false);

/** All of a conversation's messages fail and retry together, so that they keep their order. */
function setFailure(conversationId: string, failure: Failure | undefined): void {
  for (const message of store.get(unsentAtom)) {
    if (message.conversationId === conversationId) unsent.save({ ...message, failure });
  }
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

export function retryUnsent(conversationId: string): void {
  setFailure(conversationId, undefined);
  void sendInOrder();
}

export function queueMessage(conversationId: string, body: string): void {
  unsent.save({ id: newId(), conversationId, body });
  retryUnsent(conversationId);
}

/** The message's id makes a repeat harmless, in case the first try arrived and its answer did not. */
export function resendUnanswered(): void {
  for (const { conversationId, failure } of store.get(unsentAtom)) {
    if (!failure?.final) retryUnsent(conversationId);
  }
}
