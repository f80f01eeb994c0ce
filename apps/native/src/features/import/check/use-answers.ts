import { useMutation, useMutationState } from "@tanstack/react-query";

import { api, unwrap } from "@/lib/api/client";
import { refreshAfter } from "@/lib/queries";
import type { ColumnChoice, ImportAnswers, ImportSummary } from "@shelf/api/schemas/imports";

type Change = Partial<ImportAnswers> & { columns?: ColumnChoice[] };

export interface Answering extends Pick<ImportSummary, "answers" | "columns"> {
  change: (change: Change) => void;
  isSaving: boolean;
  error: unknown;
}

/** The server reads the whole file again for each change, so those still on their way show at once. */
export function useAnswers({ id, answers, columns }: ImportSummary): Answering {
  const mutationKey = ["import", id];
  const { mutate, error } = useMutation({
    mutationKey,
    scope: { id },
    mutationFn: (body: Change) =>
      unwrap(api.PATCH("/imports/{id}", { params: { path: { id } }, body })),
    onSettled: () => refreshAfter("import"),
  });
  const unsaved = useMutationState({
    filters: { mutationKey, status: "pending" },
    select: ({ state }) => state.variables as Change,
  });
  const meanings = new Map(
    unsaved.flatMap((each) => each.columns ?? []).map((each) => [each.id, each]),
  );
  return {
    answers: Object.assign({}, answers, ...unsaved),
    columns: columns.map((column) => ({ ...column, ...meanings.get(column.id) })),
    change: mutate,
    isSaving: unsaved.length > 0,
    error,
  };
}
