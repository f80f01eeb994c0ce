import { useMutation } from "@tanstack/react-query";
import { type Href, router, useLocalSearchParams, useNavigation } from "expo-router";
import { type ReactNode, useEffect, useEffectEvent, useState } from "react";
import { View } from "react-native";

import { itemFormFor } from "@/features/releases/item-form-link";
import { api, unwrap } from "@/lib/api/client";
import { ApiFailure, failureCode } from "@/lib/api/failure";
import { useItems } from "@/lib/collection/hooks";
import { useConnection } from "@/lib/connection";
import { haptic } from "@/lib/haptics";
import { Button } from "@/ui/button";
import { Field } from "@/ui/field";
import { FailureNotice } from "@/ui/query-view";
import { RowsSkeleton } from "@/ui/skeleton";
import { StackScreen } from "@/ui/stack-screen";
import type { Release } from "@shelf/api/schemas/releases";
import { readBarcode } from "@shelf/rules/barcode";
import type { Item } from "@shelf/rules/item";
import { bestMatches } from "@shelf/rules/trust";

import { MatchSheet } from "./match-sheet";
import { OwnedCopies } from "./owned-copies";
import { Viewfinder } from "./viewfinder";

const OFFLINE = new ApiFailure("offline");

export function ScanScreen(): ReactNode {
  const { barcode: given } = useLocalSearchParams<{ barcode?: string }>();
  const navigation = useNavigation();
  const offline = useConnection() === "offline";
  const [typed, setTyped] = useState(given ?? "");
  const [problem, setProblem] = useState(readBarcode(typed).problem);
  // For a barcode typed into the search, the result replaces this screen, so Back returns there.
  const forwarded = readBarcode(given ?? "").value;
  const [forwarding, setForwarding] = useState(forwarded !== null);
  const [tied, setTied] = useState<Release[]>([]);

  const lookUp = useMutation({
    mutationFn: (barcode: string) =>
      unwrap(api.GET("/releases", { params: { query: { barcode } } })),
    onError: () => setForwarding(false),
  });
  const items = useItems();
  const copiesOf = (barcode?: string): Item[] => items.filter((item) => item.barcode === barcode);
  const owned = copiesOf(lookUp.variables);

  function goTo(next: Href): void {
    setTied([]);
    setTyped("");
    lookUp.reset();
    if (forwarding) router.replace(next);
    else router.push(next);
  }

  const submitRelease = (barcode?: string): void =>
    goTo({ pathname: "/release/new", params: { barcode } });

  function onFound({ releases }: { releases: Release[] }, barcode: string): void {
    if (!navigation.isFocused()) return;
    const matches = bestMatches(releases);
    if (matches.length > 1) setTied(matches);
    else if (matches[0]) goTo(itemFormFor(matches[0]));
    // Nobody has submitted it, but the shelf has it, and that answer should stay in view.
    else if (copiesOf(barcode).length > 0) setForwarding(false);
    else submitRelease(barcode);
  }

  /** A new barcode replaces one that is still being looked up, so a weak signal holds up no answer. */
  function submit(text = typed): void {
    const { value, problem: found = "Type the digits under the bars" } = readBarcode(text);
    setProblem(value ? undefined : found);
    if (value) lookUp.mutate(value, { onSuccess: onFound });
    else haptic("error");
  }

  const forward = useEffectEvent(
    () => forwarded && lookUp.mutate(forwarded, { onSuccess: onFound }),
  );
  useEffect(() => void forward(), []);

  function onScan(barcode: string): void {
    if (tied.length > 0) return;
    haptic("success");
    setTyped(barcode);
    submit(barcode);
  }

  // Being offline is said for as long as it lasts, and no longer.
  const failure = failureCode(lookUp.error) === "offline" ? null : lookUp.error;
  const isUnknown = lookUp.data && bestMatches(lookUp.data.releases).length === 0;

  return (
    <StackScreen
      title="Scan"
      footer={
        <>
          <Field
            label="Barcode"
            mono
            inputMode="numeric"
            returnKeyType="search"
            placeholder="12 or 13 digits"
            value={typed}
            error={problem}
            onChangeText={(text) => {
              setTyped(text);
              setProblem(undefined);
              lookUp.reset();
            }}
            onSubmitEditing={() => submit()}
          />
          <Button label="Look up" busy={lookUp.isPending} onPress={submit} />
        </>
      }
    >
      {owned.length > 0 ? (
        <OwnedCopies
          items={owned}
          action={
            isUnknown
              ? { label: "Submit release", onPress: () => submitRelease(lookUp.variables) }
              : undefined
          }
        />
      ) : (
        <FailureNotice error={offline ? OFFLINE : failure} onRetry={submit} className="mx-4 mb-2" />
      )}
      {forwarding ? (
        <RowsSkeleton rows={1} />
      ) : (
        <View className="flex-1 px-4 pt-2 pb-4">
          <Viewfinder onScan={onScan} />
        </View>
      )}
      <MatchSheet
        tied={tied}
        onPick={(release) => goTo(itemFormFor(release))}
        onClose={() => {
          setTied([]);
          setForwarding(false);
        }}
      />
    </StackScreen>
  );
}
