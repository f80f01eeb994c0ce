import { useMutation } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useEffect } from "react";
import { AppState } from "react-native";

import { api, unwrap } from "@/lib/api/client";
import { failureCode } from "@/lib/api/failure";
import { onResume } from "@/lib/connection";
import { refreshAfter } from "@/lib/queries";

/** With the default backoff, these span about eight minutes. They go on after the chat is closed. */
const RETRIES = 20;

/** Marks messages up to `seen` as read, once the chat and the app are both in front. */
export function useMarkRead(id: string, seen: number | undefined): void {
  const focused = useIsFocused();
  const { mutate } = useMutation({
    mutationFn: (position: number) =>
      unwrap(
        api.POST("/conversations/{id}/read", { params: { path: { id } }, body: { position } }),
      ),
    retry: (failures, error) => failures < RETRIES && failureCode(error) !== "SIGNED_OUT",
    onSuccess: () => void refreshAfter("message"),
  });

  useEffect(() => {
    if (!seen || !focused) return;
    const mark = (): void => {
      if (AppState.currentState !== "background") mutate(seen);
    };
    mark();
    return onResume(mark);
  }, [seen, focused, mutate]);
}
