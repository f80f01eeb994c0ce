import { DONE } from "@shelf/api/schemas/common";
import { changeImport } from "@shelf/core/imports/change";
import { removeImport } from "@shelf/core/imports/expiry";
import { editedSinceImport, ownImports, readImport } from "@shelf/core/imports/read";
import { importFile, importUnmatched } from "@shelf/core/imports/start";

import { signedInRoutes } from "./base";

const routes = signedInRoutes.imports;

export const importsHandlers = {
  add: routes.add.handler(({ context: { deps, userId }, input }) =>
    importFile(deps, userId, input),
  ),

  addUnmatched: routes.addUnmatched.handler(({ context: { deps, userId }, input }) =>
    importUnmatched(deps, userId, input),
  ),

  list: routes.list.handler(async ({ context: { deps, userId } }) => ({
    imports: await ownImports(deps, userId),
  })),

  read: routes.read.handler(({ context: { deps, userId }, input }) =>
    readImport(deps, userId, input),
  ),

  edited: routes.edited.handler(async ({ context: { deps, userId }, input }) => ({
    titles: await editedSinceImport(deps, userId, input.id),
  })),

  edit: routes.edit.handler(({ context: { deps, userId }, input }) =>
    changeImport(deps, userId, input),
  ),

  remove: routes.remove.handler(async ({ context: { deps, userId }, input }) => {
    await removeImport(deps, userId, input);
    return DONE;
  }),
};
