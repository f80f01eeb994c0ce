import { showScreens, signIn } from "@test/screens";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

import { addItem } from "@/lib/collection/actions";
import { deleteSharedFiles } from "@/lib/share-file";
import { handPackage } from "@shelf/rules/contents";

import { ExportChoices } from "./export-choices";

jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const press = (name) => act(async () => fireEvent.press(screen.getByRole("button", { name })));
const sharedFile = () => new File(shareAsync.mock.lastCall[0]);

beforeEach(async () => {
  signIn({ plan: "pro" });
  await addItem({ ...handPackage("기생충", 2019), format: "BLURAY" });
  await showScreens(ExportChoices);
});

test("the share sheet is offered a CSV, which is gone once discarded", async () => {
  await press("Export CSV");
  expect(shareAsync).toHaveBeenCalledWith(
    expect.stringMatching(/shelf-[\d-]{10}\.csv$/),
    expect.objectContaining({ mimeType: "text/csv" }),
  );
  expect((await sharedFile().text()).split("\r\n")).toEqual([
    expect.stringContaining("Title,Year,Format"),
    expect.stringMatching(/^기생충,2019,Blu-ray/),
  ]);
  deleteSharedFiles();
  expect(sharedFile().exists).toBe(false);
});

test("the printed PDF is shared under a name of its own", async () => {
  printToFileAsync.mockImplementation(async ({ html, textZoom }) => {
    expect(textZoom).toBe(100);
    const printed = new File(Paths.cache, "random.pdf");
    printed.write(html);
    return { uri: printed.uri };
  });
  await press("Export PDF");
  expect(sharedFile().name).toMatch(/^shelf-[\d-]{10}\.pdf$/);
  expect(await sharedFile().text()).toMatch(/Ripley.*기생충/s);
});

test("a failure names its cause, and leaves the button ready", async () => {
  printToFileAsync.mockRejectedValue(new Error("No space left on device"));
  await press("Export PDF");
  expect(screen.getByText("No space left on device")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Export PDF" })).toBeEnabled();
  expect(shareAsync).not.toHaveBeenCalled();
});
