import { z } from "zod";

import { IMPORT_LIMITS, MAX_LENGTH } from "@shelf/rules/limits";

import { byId, cursor, done, id, nextCursor, text } from "../schemas/common";
import {
  importAnswers,
  importCard,
  importRow,
  importSummary,
  locale,
  columnChoice,
} from "../schemas/imports";
import { refuses, signedIn } from "./base";

const answers = importAnswers.partial();
const starts = signedIn.errors(refuses("IMPORT_RUNNING", "FILE_TOO_LARGE"));
const ownerOnly = signedIn.errors(refuses("NOT_FOUND"));

export const importsContract = {
  add: starts
    .route({
      method: "POST",
      path: "/imports",
      summary: "Read a collection from a file, and start matching it",
      description: "Answers once the file is read. A paste is a text file. Nothing is added.",
    })
    .errors(refuses("FILE_UNREADABLE"))
    .input(
      answers.pick({ list: true, currency: true }).extend({
        file: z.file("Send the file as multipart form data"),
        name: text(MAX_LENGTH.title).optional().describe("Shown in place of the file's own"),
        locale: locale.optional(),
      }),
    )
    .output(byId),

  addUnmatched: starts
    .route({
      method: "POST",
      path: "/imports/unmatched",
      summary: "Start matching the items and wishes that were left as typed",
      description: "Each row's id is that of its item or wish.",
    })
    .input(
      z.object({
        importId: id.optional().describe("Only the items that this import brought"),
        locale: locale.optional(),
      }),
    )
    .output(byId),

  list: signedIn
    .route({ method: "GET", path: "/imports", summary: "Own imports, newest first" })
    .output(z.object({ imports: z.array(importCard) })),

  read: ownerOnly
    .route({
      method: "GET",
      path: "/imports/{id}",
      summary: "An import, and its rows as far as they are matched",
      description:
        "While it is working, a page can be short or empty and still have a nextCursor: ask again with that.",
    })
    .input(z.object({ id, cursor }))
    .output(importSummary.extend({ rows: z.array(importRow), nextCursor })),

  edited: ownerOnly
    .route({
      method: "GET",
      path: "/imports/{id}/edited",
      summary: "The titles of an import's items that have been edited since, latest first",
    })
    .input(byId)
    .output(z.object({ titles: z.array(z.string()) })),

  edit: starts
    .route({
      method: "PATCH",
      path: "/imports/{id}",
      summary: "Change what columns mean, or answer what the file leaves open",
    })
    .errors(refuses("NOT_FOUND", "IMPORT_EXPIRED"))
    .input(
      answers.extend({
        id,
        columns: z.array(columnChoice).max(IMPORT_LIMITS.columns).optional(),
      }),
    )
    .output(importSummary),

  remove: ownerOnly
    .route({
      method: "DELETE",
      path: "/imports/{id}",
      summary: "Stop and forget an import. Items that it brought stay",
    })
    .input(
      byId.extend({
        undone: z
          .boolean()
          .optional()
          .describe("Tells every device to drop this import's rows that wait for Pro"),
      }),
    )
    .output(done),
};
