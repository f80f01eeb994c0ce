// 1.0.0.json is `outlineOf` the openapi.json of commit 85d98c7.
import { expect, test } from "vitest";

import document from "../../openapi.json";
import released from "./1.0.0.json";
import { outlineOf } from "./outline";

const current = outlineOf(document);

const entries = (text) => text.split(" ").filter(Boolean);
const missing = (wanted, found) => wanted.filter((entry) => !found.includes(entry));
const allowed = (text) => entries(text.replaceAll("?", ""));
const required = (text) =>
  entries(text)
    .filter((entry) => !entry.includes("?"))
    .map((entry) => entry.split(":")[0]);

test.each(Object.entries(released))(
  "%s still takes and gives what it did in 1.0.0",
  (route, then) => {
    const now = current[route];
    expect(now?.operationId).toBe(then.operationId);
    expect(missing(allowed(then.inputs), allowed(now.inputs)), "no longer taken").toEqual([]);
    expect(missing(required(now.inputs), required(then.inputs)), "newly required").toEqual([]);
    expect(missing(allowed(then.outputs), allowed(now.outputs)), "no longer given").toEqual([]);
    expect(missing(required(then.outputs), required(now.outputs)), "newly optional").toEqual([]);
    expect(missing(entries(then.errors), entries(now.errors)), "lost error codes").toEqual([]);
  },
);
