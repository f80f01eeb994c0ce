import { rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { button, field } from "./support/adding";
import { barcodeVideo } from "./support/barcode-video";
import { CHROMIUM_LAUNCH } from "./support/chromium";
import { expect, expectAccessible, test } from "./support/fixtures";
import { submitAlien } from "./support/releases";

const UPC = "715515116916";
const VIDEO = join(tmpdir(), `shelf-bars-${process.pid}.y4m`);
const FAKE_CAMERA = [
  "--use-fake-device-for-media-stream",
  `--use-file-for-fake-video-capture=${VIDEO}`,
];

test.use({
  permissions: ["camera"],
  launchOptions: { ...CHROMIUM_LAUNCH, args: [...CHROMIUM_LAUNCH.args, ...FAKE_CAMERA] },
});
test.beforeAll(() => writeFileSync(VIDEO, barcodeVideo(UPC)));
test.afterAll(() => rmSync(VIDEO));

function watchCameras() {
  const open = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
  const streams = [];
  navigator.mediaDevices.getUserMedia = async (wanted) =>
    streams[streams.push(await open(wanted)) - 1];
  window.camerasOn = () => streams.filter((stream) => stream.active).length;
}

test("the camera reads real bars once, with our own decoder, and stops when Scan is left", async ({
  page,
  server,
  collector: _signedIn,
  signUp,
}) => {
  await submitAlien(await signUp(), UPC);
  const fetched: string[] = [];
  page.on("request", (request) => fetched.push(request.url()));
  const camerasOn = () => page.evaluate(() => window.camerasOn());
  await page.addInitScript(watchCameras);
  await page.goto("/scan");

  await expect(page).toHaveURL(/\/item\/new\?.*tmdbId=348/, { timeout: 30_000 });
  await expect(field(page, "Barcode")).toHaveValue(`0${UPC}`);
  await expect.poll(camerasOn).toBe(0);

  // The same case is still in view, and the camera looks at it three times a second.
  await button(page, "Save and add another").click();
  await expect.poll(camerasOn).toBe(1);
  await expectAccessible(page);
  await page.waitForTimeout(1500);
  expect(fetched.filter((url) => url.includes("/api/releases?"))).toHaveLength(1);
  expect(fetched.filter((url) => url.endsWith(".wasm"))).toHaveLength(1);
  expect(fetched.filter((url) => !url.startsWith(server.url))).toEqual([]);
});

test("a camera that starts only after Scan was left is stopped", async ({
  page,
  collector: _signedIn,
}) => {
  await page.addInitScript(() => {
    const open = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = async (wanted) => {
      window.stream = await open(wanted);
      await new Promise((resolve) => (window.arrive = resolve));
      return window.stream;
    };
  });
  await page.goto("/scan");
  await page.waitForFunction(() => window.arrive);
  await button(page, "Back").click();
  await expect(field(page, "Barcode")).toBeHidden();
  await page.evaluate(() => window.arrive());
  await expect.poll(() => page.evaluate(() => window.stream.active)).toBe(false);
});
