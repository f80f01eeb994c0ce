import { preferenceAtom } from "@/lib/preference";
import { isString, optional } from "@shelf/rules/guards";

/** The currency that the user switched Stats to. Until then, it is the one with most valued items. */
export const mainCurrencyAtom = preferenceAtom("stats.currency.v1", optional(isString), undefined);
