import { preferenceAtom } from "@/lib/preference";

/** The currency that the user switched Stats to. Until then, it is the one with most items. */
export const mainCurrencyAtom = preferenceAtom<string | undefined>("stats.currency.v1", undefined);
