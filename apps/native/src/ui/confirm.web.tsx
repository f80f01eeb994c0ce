import { atom, useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { Modal, View } from "react-native";

import { store } from "@/lib/store";

import { Button } from "./button";
import { Card } from "./card";
import type { ConfirmOptions } from "./confirm-options";
import { Text } from "./text";

const askedAtom = atom<(ConfirmOptions & { answer: (agreed: boolean) => void }) | null>(null);

export function askToConfirm(question: ConfirmOptions): Promise<boolean> {
  store.get(askedAtom)?.answer(false);
  return new Promise((resolve) => {
    function answer(agreed: boolean): void {
      store.set(askedAtom, null);
      resolve(agreed);
    }
    store.set(askedAtom, { ...question, answer });
  });
}

/** Stands in for the phones' alert, which does nothing in a browser. */
export function ConfirmHost(): ReactNode {
  const asked = useAtomValue(askedAtom);
  if (!asked) return null;
  const { title, message, confirmLabel, cancelLabel = "Cancel", destructive, answer } = asked;
  return (
    <Modal transparent aria-label={title} onRequestClose={() => answer(false)}>
      <View className="flex-1 items-center justify-center bg-scrim p-6">
        <Card className="w-full max-w-sm gap-2 rounded-2xl border-line p-5">
          <Text role="heading" aria-level={2} variant="heading">
            {title}
          </Text>
          {message !== undefined && <Text tone="quiet">{message}</Text>}
          <View className="mt-3 flex-row flex-wrap gap-3">
            <Button
              variant="secondary"
              label={cancelLabel}
              className="grow"
              onPress={() => answer(false)}
            />
            <Button
              variant={destructive ? "danger" : "primary"}
              label={confirmLabel}
              className="grow"
              onPress={() => answer(true)}
            />
          </View>
        </Card>
      </View>
    </Modal>
  );
}
