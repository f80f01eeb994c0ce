import { z } from "zod";

import { ITEM_FIELDS } from "@shelf/rules/fields";
import { pickShared } from "@shelf/rules/shared-item";

import { outputShape } from "./fields";

const { id, tmdbId } = ITEM_FIELDS;

/** All that others see of someone's item. A reply is parsed with it, which drops every other field. */
export const sharedItem = z.object(outputShape({ id, tmdbId, ...pickShared(ITEM_FIELDS) }));
export type PublicItem = z.infer<typeof sharedItem>;
