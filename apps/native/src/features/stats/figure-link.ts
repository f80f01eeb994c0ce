import { router } from "expo-router";

import { type Figure, GROUPINGS, MEASURES } from "@shelf/rules/figures";
import { FORMAT_NAMES } from "@shelf/rules/media";

export type FigureParams = Partial<
  Record<"measure" | "currency" | "format" | "by" | "group", string>
>;

export function openFigure({ measure, currency, format, group }: Figure): void {
  router.push({
    pathname: "/stats",
    params: {
      measure,
      currency,
      ...(format && { format }),
      ...(group && { by: group.by, group: group.key }),
    },
  });
}

export function keyIn<Key extends string>(
  table: Record<Key, unknown>,
  text?: string,
): Key | undefined {
  return (Object.keys(table) as Key[]).find((key) => key === text);
}

/** The figure that an address names, if it names one. */
export function linkedFigure(params: FigureParams): Figure | undefined {
  const { currency = "", group: key } = params;
  const measure = keyIn(MEASURES, params.measure);
  const by = keyIn(GROUPINGS, params.by);
  if (!measure || !/^[A-Z]{3}$/.test(currency)) return undefined;
  return {
    measure,
    currency,
    format: keyIn(FORMAT_NAMES, params.format),
    group: by && key ? { by, key } : undefined,
  };
}
