import { preferenceAtom } from "@/lib/preference";

/** The currency that the user switched Stats to. Until then, the one with most items leads. */
export const mainCurrencyAtom = preferenceAtom<string | undefined>("stats.currency.v1", undefined);
