import { createContext } from "react";

export interface Selection {
  /** Null until a selection is started. */
  ids: ReadonlySet<string> | null;
  setIds: (ids: ReadonlySet<string> | null) => void;
}

/** Null outside an `ItemList`, where nothing can be selected. */
export const SelectionContext = createContext<Selection | null>(null);
