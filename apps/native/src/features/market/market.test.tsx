import { fakeServer, refusal } from "@test/fake-server";
import { formSentBy } from "@test/phone-form";
import { answerAlert, setOffline, showScreens, signIn } from "@test/screens";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { File } from "expo-file-system";
import { ImageManipulator } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";

import { asForm } from "@/lib/api/form";
import { addItem, unsentCount } from "@/lib/collection/actions";
import { pickPhotos } from "@/lib/photos/pick";
import { filmPackage } from "@shelf/rules/contents";

import { EditListingScreen } from "./edit-listing-screen";
import { ListingScreen } from "./listing-screen";
import { MarketplaceScreen } from "./marketplace-screen";
import { NewListingScreen } from "./new-listing-screen";

jest.mock("expo-image-picker", () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));
// Like the real one, it has a Blob's members without being one.
jest.mock("expo-file-system", () => ({
  File: jest.fn((uri) => ({
    name: uri.split("/").pop(),
    type: "image/jpeg",
    size: 4,
    bytes: async () => new TextEncoder().encode("JFIF"),
  })),
}));

const ALIEN = {
  ...filmPackage({ tmdbId: 348, title: "Alien", year: 1979, posterPath: null, genreIds: [] }),
  format: "DVD",
};
const aListing = (sellerId, fields = {}) => ({
  ...ALIEN,
  id: "listed",
  itemId: "copy",
  edition: null,
  region: null,
  condition: "good",
  sellerId,
  seller: { id: sellerId, displayName: "Dallas", avatarUrl: null, isPublic: false },
  type: "sale",
  status: "active",
  price: "12.50",
  currency: "USD",
  tradeWants: null,
  description: "",
  photoUrls: [],
  createdAt: "2027-01-05T10:00:00.000Z",
  ...fields,
});
const press = (name) => act(async () => fireEvent.press(screen.getByRole("button", { name })));

/** Gives the mock of the resize step. */
function cameraRollHolds(...names) {
  const resize = jest.fn();
  launchImageLibraryAsync.mockResolvedValue({
    assets: names.map((name) => ({ uri: `file:///${name}.heic`, width: 3024, height: 4032 })),
  });
  ImageManipulator.manipulate.mockImplementation((uri) => ({
    resize,
    release() {},
    async renderAsync() {
      if (uri.includes("broken")) throw new Error("Could not load the image");
      return {
        release() {},
        saveAsync: async ({ format }) => ({ uri: uri.replace("heic", format) }),
      };
    },
  }));
  return resize;
}

test("a camera's HEIC goes up as a smaller JPEG, in a form that the phone's fetch can send", async () => {
  const resize = cameraRollHolds("broken", "front");
  const { photos, problem } = await pickPhotos(6);
  expect(problem).toBe("That file isn't a JPEG, PNG or WebP photo.");
  expect(resize).toHaveBeenCalledWith({ height: 2048 });
  expect(File).toHaveBeenLastCalledWith("file:///front.jpeg");

  expect(await formSentBy(() => asForm({ photo: photos[0].file }))).toContain(
    'name="photo"; filename="front.jpeg"\r\ncontent-type: image/jpeg\r\n\r\nJFIF\r\n',
  );
});

test("nothing is published until every photo is up, each goes once, and an unsynced item is explained", async () => {
  const { id: sellerId } = signIn();
  const { item } = await addItem(ALIEN);
  cameraRollHolds("front", "back");
  const sent = jest.spyOn(FormData.prototype, "append").mockImplementation(() => {});
  await showScreens({ "listing/new": NewListingScreen }, `/listing/new?item=${item.id}`);
  fireEvent.changeText(screen.getByLabelText("Asking price"), "12,50");
  await press("Add photos");

  const urls = ["/front.webp", null, "/back.webp"];
  fakeServer.on("POST /photos", () => {
    const url = urls.shift();
    if (!url) throw new TypeError("Network request failed");
    return { url };
  });
  await press("Publish listing");
  await screen.findByText("The marked photo didn't upload");
  expect(fakeServer.requests("POST /listings")).toEqual([]);

  fakeServer.on("POST /listings", refusal("NOT_FOUND"));
  await press("Try again");
  await screen.findByText("The server doesn't have this item");

  for (const route of ["POST /listings", "PATCH /listings/{id}"])
    fakeServer.on(route, aListing(sellerId));
  await press("Try again");
  await waitFor(() => expect(screen).toHavePathname("/listing/listed"));
  const [first, second] = fakeServer.requests("POST /listings").map(({ body }) => body);
  expect(first).toMatchObject({ price: "12.50", addPhotos: ["/front.webp", "/back.webp"] });
  expect(second).toEqual(first);
  sent.mockRestore();
});

test("an edit sends only what was changed, and undoes a try whose reply was lost", async () => {
  const listing = aListing(signIn().id, { photoUrls: ["/front.webp", "/back.webp"] });
  fakeServer.on("GET /listings/{id}", listing);
  fakeServer.on("PATCH /listings/{id}", refusal("SERVER_FAULT"));
  await showScreens({ "listing/[id]/edit": EditListingScreen }, "/listing/listed/edit");
  fireEvent.changeText(await screen.findByLabelText("Description"), "Sealed");
  await press("Save listing");
  await screen.findByText(/went wrong on the server/);

  fireEvent.changeText(screen.getByLabelText("Description"), "");
  await press("Remove photo 2");
  await press("Try again");
  expect(fakeServer.requests("PATCH /listings/{id}").map(({ body }) => body)).toEqual([
    { description: "Sealed", addPhotos: [], removePhotos: [] },
    { description: "", addPhotos: [], removePhotos: ["/back.webp"] },
  ]);
});

test.each(["id", "tmdbId"])("a link with a broken %s is not found", async (field) => {
  const issues = [{ field, message: "Invalid input" }];
  fakeServer.on("GET /listings/{id}", refusal("INVALID_INPUT", { issues }));
  await showScreens({ "listing/[id]": ListingScreen }, "/listing/broken");
  expect(await screen.findByText("This is no longer here.")).toBeOnTheScreen();
});

test("closing a sale offers to remove the item, and keeping it deletes nothing", async () => {
  const { id } = signIn();
  const { item } = await addItem(ALIEN);
  const listing = aListing(id, { itemId: item.id });
  fakeServer.on("GET /listings/{id}", listing);
  fakeServer.on("PATCH /listings/{id}", ({ body }) => Object.assign(listing, body));
  await showScreens({ "listing/[id]": ListingScreen }, "/listing/listed");
  fireEvent.press(await screen.findByRole("button", { name: "Mark as sold" }));
  await answerAlert("Close listing");
  await screen.findByText("Sold");
  expect((await answerAlert("Keep it")).title).toBe("Remove it from your shelf?");
  expect(unsentCount()).toBe(1);
  expect(screen.queryByRole("button", { name: "Edit listing" })).toBeNull();
});

test("the Marketplace tells a failure, an empty market and being offline apart", async () => {
  fakeServer.on("GET /listings", refusal("SERVER_FAULT"));
  await showScreens(MarketplaceScreen);
  await screen.findByText("That didn't load");
  fakeServer.on("GET /listings", { listings: [], nextCursor: null });
  await press("Try again");
  await screen.findByText("Nothing on offer yet");
  await setOffline();
  expect(screen.getByText("You're offline")).toBeOnTheScreen();
});
