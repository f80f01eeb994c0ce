import { router, useIsFocused, useLocalSearchParams } from "expo-router";
import { type ComponentType, type ReactNode, useEffect } from "react";

import { useCollectionReady } from "@/lib/collection/hooks";
import { availableData, QueryView } from "@/ui/query-view";
import { RowsSkeleton } from "@/ui/skeleton";
import { StackScreen } from "@/ui/stack-screen";

import { useChoices } from "./choices";
import { useImportedBy } from "./imported";
import { type LoadedImport, useImport } from "./use-import";

/** "unanswered": some items have no format yet. "ended": it failed, or its rows expired. */
type Stage = "unanswered" | "open" | "added" | "ended";

export interface StepProps {
  file: LoadedImport;
  /** Why the latest fetch failed. What was fetched before is still shown. */
  error: unknown;
}

export function lacksFormat({ source, open, answers }: LoadedImport): boolean {
  return source !== "unmatched" && open.format > 0 && answers.format === null;
}

function stageOf(file: LoadedImport, isAdded: boolean): Stage {
  if (isAdded) return "added";
  if (file.status === "failed" || file.status === "expired") return "ended";
  return lacksFormat(file) ? "unanswered" : "open";
}

/** Draws the route's import at its stage. A route with no step for that stage goes back to the import's first. */
export function OpenedImport(steps: Partial<Record<Stage, ComponentType<StepProps>>>): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useImport(id);
  const file = availableData(query);
  const [{ isAdded }, imported] = [useChoices(id), useImportedBy()(id)];
  // Without the whole shelf, a row that is owned would pass for new.
  const stage = useCollectionReady() && file && stageOf(file, isAdded || imported.count > 0);
  const Step = stage ? steps[stage] : undefined;
  const mustLeave = useIsFocused() && Boolean(stage) && !Step;
  useEffect(() => {
    if (mustLeave) router.dismissTo(`/import/${id}`);
  }, [mustLeave, id]);

  if (file && Step) return <Step file={file} error={query.error} />;
  return (
    <StackScreen title="Import" fallback="/import">
      <QueryView query={query}>{() => <RowsSkeleton />}</QueryView>
    </StackScreen>
  );
}
