import fc from "fast-check";
import { expect, test } from "vitest";

import { newItem } from "@shelf/api/schemas/items";

import { RefusedFile } from "../src/refused-file";
import * as EXPORTS from "./exports";
import { read, workbook, zip } from "./support";

const SAMPLES = {
  ...EXPORTS,
  SHEET:
    "Title;Year;Format;Price (£);Date;Qty;Box set;Tags;Notes\nAlien;1979;DVD;4,50;3/5/2024;2;Pair;a, b;x\nAliens;1986;4K;5;44269;1;Pair;;",
  SHELF:
    'Title,Year,Format,Poster path,Added,Item id,Contents,Tags\nPair,1979,DVD,/a.jpg,2024-01-01T00:00:00.000Z,1,"Alien [film, year 1979, TMDB 348]",a; b',
  LIST: "# DVD\n1. Alien (1979)\n2. Heat [4K]\nWishlist\n- [x] Jaws",
  WORKBOOK: workbook({
    DVD: [
      ["Title", "Paid"],
      ["Alien", 4.5],
    ],
  }),
  ZIP: zip({ "tellico.xml": EXPORTS.TELLICO }),
};

const PIECES = [
  "",
  '"',
  '""',
  ",",
  ";",
  "\t",
  "\n",
  "<",
  ">",
  "</",
  "&#0;",
  "&#xd800;",
  "<![CDATA[",
  "\0",
  "(",
  "[",
  "-",
  "0",
  "1800",
  "1e99",
  "99999999999",
  "__proto__",
  "constructor",
  "🎞️",
  "x".repeat(3000),
];

const edits = fc.array(
  fc.record({
    at: fc.nat(),
    removed: fc.nat(12),
    added: fc.oneof(fc.constantFrom(...PIECES), fc.uint8Array({ maxLength: 4 })),
  }),
  { minLength: 1, maxLength: 5 },
);

function edited(bytes, { at, removed, added }) {
  const start = at % (bytes.length + 1);
  const piece = Buffer.from(added);
  // A zip whose offsets move is refused at once, so its bytes are only overwritten.
  const end = start + (bytes[0] === 0x50 ? piece.length : removed);
  return Buffer.concat([bytes.subarray(0, start), piece, bytes.subarray(end)]);
}

/** What is wrong with how a file was read or refused. */
async function faultsOf(bytes) {
  try {
    const { rows, drafts, totals } = await read(bytes);
    return [
      ...drafts.flatMap(
        (draft) => newItem.safeParse({ format: "DVD", ...draft }).error?.issues ?? [],
      ),
      ...(new Set(rows.map(({ id }) => id)).size === rows.length ? [] : ["An id repeats"]),
      ...(totals.inSets >= 0 ? [] : ["More rows came out than went in"]),
    ];
  } catch (error) {
    return error instanceof RefusedFile ? [] : [error];
  }
}

test.each(Object.keys(SAMPLES))(
  "a damaged %s gives valid rows or a named refusal",
  async (name) => {
    const property = fc.asyncProperty(edits, async (changes) => {
      expect(await faultsOf(changes.reduce(edited, Buffer.from(SAMPLES[name])))).toEqual([]);
    });
    await fc.assert(property, { seed: 14, numRuns: 200 });
  },
);
