import { getDefaultStore } from "jotai";

/** The store that hooks use when given none, for code that runs outside React. */
export const store = getDefaultStore();
