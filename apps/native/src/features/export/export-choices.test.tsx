import { fakeServer } from "@test/fake-server";
import { pass, press, showScreens, signIn } from "@test/screens";
import { fireEvent, screen } from "@testing-library/react-native";
import { File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

import { addItem } from "@/lib/collection/actions";
import { deleteSharedFiles } from "@/lib/share-file";
import { handPackage } from "@shelf/rules/contents";

import { ExportChoices } from "./export-choices";

jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const sharedFile = () => new File(shareAsync.mock.lastCall[0]);

let item;
beforeEach(async () => {
  signIn({ plan: "pro" });
  ({ item } = await addItem({
    ...handPackage("기생충", 2019),
    format: "BLURAY",
    estimatedValue: "20.00",
  }));
  await showScreens(ExportChoices);
});

test("the share sheet is offered a CSV with no server too, which is gone once discarded", async () => {
  await press("Export CSV");
  expect(shareAsync).toHaveBeenCalledWith(
    expect.stringMatching(/shelf-[\d-]{10}\.csv$/),
    expect.objectContaining({ mimeType: "text/csv" }),
  );
  expect((await sharedFile().text()).split("\r\n")).toEqual([
    expect.stringContaining("Title,Year,Format"),
    expect.stringMatching(/^기생충,2019,Blu-ray/),
  ]);
  expect(screen.getByText("Couldn't sync first")).toBeOnTheScreen();
  deleteSharedFiles();
  expect(sharedFile().exists).toBe(false);
});

test("the file has what another device has just added", async () => {
  const items = [item, { ...item, id: "other", title: "Zodiac" }];
  const page = { upTo: 1, newest: 1, more: false, wishes: [], removed: [], plan: "pro", items };
  fakeServer.on("GET /sync", ({ query }) => ({
    ...page,
    after: Number(query.after),
    now: new Date().toISOString(),
  }));
  fakeServer.on("POST /sync", ({ body }) => ({ results: body.operations }));
  await press("Export CSV");
  await pass(100);
  expect(await sharedFile().text()).toContain("Zodiac");
  expect(screen.queryByText("Couldn't sync first")).toBeNull();
});

test("the printed PDF has the chosen schedule, and is shared under a name of its own", async () => {
  printToFileAsync.mockImplementation(async ({ html, textZoom }) => {
    expect(textZoom).toBe(100);
    const printed = new File(Paths.cache, "random.pdf");
    printed.write(html);
    return { uri: printed.uri };
  });
  fireEvent.changeText(screen.getByLabelText("Schedule items valued above"), "12,5");
  await press("Export PDF");
  expect(sharedFile().name).toMatch(/^shelf-[\d-]{10}\.pdf$/);
  expect(await sharedFile().text()).toMatch(/Ripley.*valued above \$12.50.*기생충.*All items/s);
});

test("a failure names its cause, and leaves the button ready", async () => {
  printToFileAsync.mockRejectedValue(new Error("No space left on device"));
  await press("Export PDF");
  expect(screen.getByText("No space left on device")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Export PDF" })).toBeEnabled();
  expect(shareAsync).not.toHaveBeenCalled();
});
