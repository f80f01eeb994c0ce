import { aFilm } from "@test/catalogue";
import { answerAlert, pass, press, showScreens, signIn } from "@test/screens";
import { screen } from "@testing-library/react-native";

import { addItem, editItem, removeItem } from "@/lib/collection/actions";
import { itemsAtom } from "@/lib/collection/hooks";
import { newId } from "@/lib/new-id";
import { store } from "@/lib/store";
import { pickPackage } from "@shelf/rules/contents";

import { EditItemScreen } from "./edit-item-screen";
import { saveDraft } from "./form-drafts";
import { formValuesOf } from "./form-values";
import { NewItemScreen } from "./new-item-screen";

const SCREENS = { "item/new": NewItemScreen, "item/[id]/edit": EditItemScreen };
const pkg = pickPackage(aFilm(348, "Alien"));

beforeEach(() => void signIn());

/** What the app leaves when it is closed on a form. */
function leaveDraft(request, original) {
  const values = formValuesOf({ ...pkg, ...original, format: "DVD", notes: "Signed" });
  saveDraft({ id: newId(), request, pkg, values, original });
}

test.each([
  ["a format that was just typed wins over a draft's", "2", "4K"],
  ["a reload keeps the format that was chosen in the form", "1", "DVD"],
])("%s", async (_, prefilledAt, format) => {
  leaveDraft({ tmdbId: "348", format: "UHD4K", prefilledAt: "1" });
  await showScreens(SCREENS, `/item/new?tmdbId=348&format=UHD4K&prefilledAt=${prefilledAt}`);
  expect(screen.getByRole("radio", { name: format })).toBeChecked();
  expect(screen.getByLabelText("Notes")).toHaveDisplayValue("Signed");
});

test("an edit that is continued leaves what was changed elsewhere since", async () => {
  const { item } = await addItem({ ...pkg, format: "DVD" });
  leaveDraft({ item: item.id }, item);
  const elsewhere = { ...pickPackage(aFilm(679, "Aliens")), store: "Fopp" };
  await editItem(item.id, elsewhere);
  await showScreens(SCREENS, `/item/${item.id}/edit`);
  await press("Save");
  expect(store.get(itemsAtom)).toMatchObject([{ ...elsewhere, notes: "Signed" }]);
});

test("an edit outlives both a restart and its item", async () => {
  const { item } = await addItem({ ...pkg, format: "DVD", store: "Fopp" });
  leaveDraft({ item: item.id }, item);
  await removeItem(item.id);
  await showScreens(SCREENS, `/item/${item.id}/edit`);
  await press("Save");
  await answerAlert("Add again");
  await pass(50);
  expect(store.get(itemsAtom)).toMatchObject([{ ...pkg, store: "Fopp", notes: "Signed" }]);
});
