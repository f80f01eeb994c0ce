import { fakeServer } from "@test/fake-server";
import { aDraft, showScreens, signIn } from "@test/screens";
import { act, fireEvent } from "@testing-library/react-native";
import { Camera } from "expo-camera";
import { openSettings } from "expo-linking";
import { router } from "expo-router";
import { screen } from "expo-router/testing-library";
import { AppState, Platform } from "react-native";

import { addItem } from "@/lib/collection/actions";
import { filmPackage } from "@shelf/rules/contents";

import { ScanScreen } from "./scan-screen";

jest.mock("expo-linking", () => ({
  ...jest.requireActual("expo-linking"),
  openSettings: jest.fn(),
}));
jest.mock("expo-camera", () => ({
  CameraView: require("react-native").View,
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
}));

const BARCODE = "0715515116916";
const release = (status, format = "VHS") => ({
  ...filmPackage({ tmdbId: 348, title: "Alien", year: 1979, posterPath: null, genreIds: [] }),
  id: format,
  barcode: BARCODE,
  format,
  status,
  submitters: 1,
});

async function openScan(status, releases = []) {
  Camera.getCameraPermissionsAsync.mockResolvedValue({ status: "undetermined" });
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ status, canAskAgain: true });
  fakeServer.on("GET /releases", { releases });
  await showScreens({ scan: ScanScreen }, "/scan");
}

/** Phones give a UPC-A as 12 digits, in every frame. */
async function scan(data = BARCODE.slice(1)) {
  const { onBarcodeScanned } = screen.getByTestId("camera").props;
  await act(async () => [1, 2, 3].forEach(() => onBarcodeScanned({ data, type: "upc_a" })));
  await act(() => jest.advanceTimersByTimeAsync(50));
}

test("a scan fires once, stops the camera, and fires again only after it has left the view", async () => {
  await openScan("granted", [release("pending")]);
  await scan("715515116917");
  await scan();
  expect(screen).toHavePathname("/item/new");
  expect(screen).toHaveSearchParams(expect.objectContaining({ tmdbId: "348", format: "VHS" }));
  expect(screen.queryByTestId("camera", { includeHiddenElements: true })).toBeNull();

  await act(() => jest.advanceTimersByTimeAsync(60_000));
  await act(async () => router.back());
  await scan();
  expect(fakeServer.requests("GET /releases")).toMatchObject([{ query: { barcode: BARCODE } }]);

  await act(() => jest.advanceTimersByTimeAsync(4000));
  await scan();
  expect(fakeServer.requests("GET /releases")).toHaveLength(2);
});

test("a rejected release counts as unknown", async () => {
  await openScan("granted", [release("rejected")]);
  await scan();
  expect(screen).toHavePathnameWithParams(`/release/new?barcode=${BARCODE}`);
});

test("a tie between a barcode's formats asks which one it is", async () => {
  await openScan("granted", [release("verified"), release("pending", "DVD")]);
  await scan();
  fireEvent.press(screen.getByRole("button", { name: "Alien, 1979, DVD" }));
  await act(() => jest.advanceTimersByTimeAsync(50));
  expect(screen).toHaveSearchParams(expect.objectContaining({ tmdbId: "348", format: "DVD" }));
});

test("a denial offers Settings, and the camera starts on the way back from there", async () => {
  await openScan("denied");
  expect(screen.getByLabelText("Barcode")).toBeOnTheScreen();
  fireEvent.press(screen.getByRole("button", { name: "Open Settings" }));
  expect(openSettings).toHaveBeenCalledTimes(1);

  Camera.getCameraPermissionsAsync.mockResolvedValue({ status: "granted" });
  await act(async () => AppState.addEventListener.mock.calls.forEach(([, tell]) => tell("active")));
  expect(Camera.requestCameraPermissionsAsync).toHaveBeenCalledTimes(1);

  fireEvent(screen.getByTestId("camera"), "mountError", { message: "In use" });
  expect(screen.getByText("The camera didn't start")).toBeOnTheScreen();
});

test("an owned barcode is answered from the device, and stays so when nobody has submitted it", async () => {
  signIn();
  await addItem({ ...aDraft("Stalker", "DVD"), barcode: BARCODE });
  await openScan("granted");
  fakeServer.reset();
  await scan();
  expect(screen.getByText("You own this")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: /^Stalker/ })).toBeOnTheScreen();

  fakeServer.on("GET /releases", { releases: [] });
  await act(() => jest.advanceTimersByTimeAsync(4000));
  await scan();
  await act(async () => fireEvent.press(screen.getByRole("button", { name: "Submit release" })));
  expect(screen).toHavePathnameWithParams(`/release/new?barcode=${BARCODE}`);
});

test.each([
  [true, 1],
  [false, 0],
])("after a denial with canAskAgain %s, it asks %i times", async (canAskAgain, times) => {
  Camera.requestCameraPermissionsAsync.mockClear();
  Camera.getCameraPermissionsAsync.mockResolvedValueOnce({ status: "denied", canAskAgain });
  await openScan("granted");
  expect(Camera.requestCameraPermissionsAsync).toHaveBeenCalledTimes(times);
});

test("only an iPhone starts zoomed in", async () => {
  await openScan("granted");
  expect(screen.getByTestId("camera").props.zoom > 0).toBe(Platform.OS === "ios");
});
