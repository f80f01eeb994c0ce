import { showScreens, signIn } from "@test/screens";
import { act, fireEvent, screen } from "@testing-library/react-native";

import { addItem } from "@/lib/collection/actions";
import { itemsAtom } from "@/lib/collection/hooks";
import { store } from "@/lib/store";
import { handPackage } from "@shelf/rules/contents";

import { FIELD_NAMES, formValuesOf, problemsOf, readFields } from "./form-values";
import { NewItemScreen } from "./new-item-screen";

const FILLED = {
  title: "Stop Making Sense",
  year: 1984,
  format: "UHD4K",
  extraFormats: ["BLURAY"],
  condition: "mint",
  purchasePrice: "0.00",
  estimatedValue: "1787.48",
  currency: "EUR",
  purchaseDate: "2024-03-25",
  store: "Fopp",
  edition: "Deluxe",
  barcode: "0715515116916",
  region: "B",
  location: "Attic",
  lentTo: "Tina",
  tags: ["concert", "Byrne, David", "live; loud"],
  watched: true,
  notes: "Signed",
};

const openForm = () =>
  showScreens({ "item/new": NewItemScreen }, "/item/new?title=Live&format=DVD");
const press = (role, name) =>
  act(async () => void fireEvent.press(screen.getByRole(role, { name })));
const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

test("every field is read back as it was shown", () => {
  expect(Object.keys(FILLED).sort()).toEqual([...FIELD_NAMES].sort());
  expect(readFields(formValuesOf(FILLED))).toEqual(FILLED);
});

test("tags are trimmed and kept once, and one that is too long is refused, not cut", () => {
  const withTags = (chosen, typed) => ({ ...formValuesOf(FILLED), tags: { chosen, typed } });
  expect(readFields(withTags([" noir", "Noir", " "], "80s")).tags).toEqual(["noir", "80s"]);
  expect(problemsOf(withTags([], "x".repeat(61)))).toEqual({
    tags: "Use at most 60 characters a tag",
  });
});

test("More details suggests what was used before, and files a combo pack under its best disc", async () => {
  signIn();
  await addItem({ ...handPackage("", null), ...FILLED });
  await openForm();
  expect(screen.queryByLabelText("Store")).toBeNull();

  await press("button", "More details");
  await press("button", "Store: Fopp");
  await press("button", "Location: Attic");
  type("Tags", "loud, con");
  await press("button", "Tags: concert");
  await press("checkbox", "Blu-ray");
  await press("switch", "Watched");
  await press("button", "Save");
  await act(() => jest.advanceTimersByTimeAsync(50));

  expect(store.get(itemsAtom).find(({ title }) => title === "Live")).toMatchObject({
    format: "BLURAY",
    extraFormats: ["DVD"],
    store: "Fopp",
    location: "Attic",
    tags: ["loud", "concert"],
    watched: true,
  });
});

test("an error opens More details again", async () => {
  await openForm();
  await press("button", "More details");
  type("Barcode", "5012345678901");
  await press("button", "More details");
  await press("button", "Save");
  expect(await screen.findByText("Barcode check digit invalid")).toBeOnTheScreen();
});
