import { z } from "zod";

import { ITEM_FIELDS, WISH_FIELDS } from "@shelf/rules/fields";

import { byId, format, id, tmdbId } from "./common";
import { inputShape, outputShape } from "./fields";

const deviceTime = z.iso.datetime({ offset: true });

const oneFilm = { tmdbId: tmdbId.nullish().describe("Short for contents of that one film") };
const itemFields = { ...inputShape(ITEM_FIELDS), ...oneFilm };
const wishFields = { ...inputShape(WISH_FIELDS), ...oneFilm };

const addFields = {
  id: id.optional().describe("Chosen by the caller, so that a repeated request adds nothing"),
  createdAt: deviceTime.optional().describe("When it was saved offline; capped at the present"),
  // In an add there is no film for a null to take away.
  tmdbId: oneFilm.tmdbId.overwrite((sent) => sent ?? undefined),
};

export const editStamp = z.object({
  id,
  editedAt: deviceTime
    .optional()
    .describe("Each field keeps the value of its latest edit; capped at the present"),
  editId: id.optional().describe("Chosen by the caller, so that a repeated edit changes nothing"),
});
export type EditStamp = z.infer<typeof editStamp>;

export const itemEdit = editStamp.extend(itemFields);
export const wishEdit = editStamp.extend(wishFields);

const namesPackage = z.refine<Partial<z.infer<typeof itemEdit>>>(
  (named) => named.tmdbId || named.contents?.length || named.title !== undefined,
  { path: ["title"], message: "Give a tmdbId, contents, or a title for a disc added by hand" },
);

export const newItem = z
  .object({
    ...itemFields,
    ...addFields,
    format,
    wishId: id
      .optional()
      .describe("The wish that this item fulfils, removed as it is saved. One wish gives one item"),
  })
  .check(namesPackage);

export const newWish = z.object({ ...wishFields, ...addFields }).check(namesPackage);

export const ROW_BODIES = {
  items: { add: newItem, edit: itemEdit, remove: byId },
  wishes: { add: newWish, edit: wishEdit, remove: byId },
};
export type RowBody = Partial<z.infer<typeof newItem> & z.infer<typeof wishEdit>>;

export const item = z.object(outputShape(ITEM_FIELDS));
export const wish = z.object(outputShape(WISH_FIELDS));
