import { fakeServer, refusal } from "@test/fake-server";
import { aDraft, anAccount, answerAlert, setOffline, signIn } from "@test/screens";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Image } from "expo-image";
import { Stack } from "expo-router";
import { renderRouter } from "expo-router/testing-library";
import * as SecureStore from "expo-secure-store";
import { Text } from "react-native";

import SignedOutStack from "@/app/(signed-out)/_layout";
import { AccountScreen } from "@/features/settings/account-screen";
import { AppRoot } from "@/features/shell/app-root";
import { SignedInStack } from "@/features/shell/signed-in-stack";
import { addItem } from "@/lib/collection/actions";
import { openCollection } from "@/lib/collection/current";
import { beginSession, refreshAccount } from "@/lib/session";
import { accountStore } from "@/lib/storage/stores";

import { LinkScreen } from "./link-screen";
import { SignInScreen } from "./sign-in-screen";
import { SignUpScreen } from "./sign-up-screen";
import { WelcomeScreen } from "./welcome-screen";

const ALIEN = aDraft("Alien", "DVD");

async function launch(initialUrl = "/") {
  renderRouter(
    {
      _layout: AppRoot,
      "(signed-in)/_layout": SignedInStack,
      "(signed-in)/(tabs)/_layout": () => <Stack />,
      "(signed-in)/(tabs)/index": () => <Text>The shelf</Text>,
      "(signed-in)/settings": AccountScreen,
      "(signed-out)/_layout": SignedOutStack,
      "(signed-out)/sign-in": SignInScreen,
      "(signed-out)/sign-up": SignUpScreen,
      link: LinkScreen,
      welcome: WelcomeScreen,
    },
    { initialUrl },
  );
  await act(async () => {});
}

const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
const press = async (name) => {
  const button = await screen.findByRole("button", { name, disabled: false });
  await act(async () => void fireEvent.press(button));
};

async function trySigningIn() {
  type("Email", "ripley@example.com");
  type("Password", "nostromo-1979");
  await press("Sign in");
}

test("signing in keeps the token in secure storage and opens the shelf", async () => {
  fakeServer.on("POST /auth/sign-in", { token: "fresh" });
  fakeServer.on("GET /me", anAccount());
  await launch();
  await trySigningIn();

  expect(await screen.findByText("The shelf")).toBeOnTheScreen();
  expect(SecureStore.getItem("shelf.token")).toBe("fresh");
  expect(fakeServer.requests("GET /me")[0].token).toBe("fresh");
});

test("a refusal, a silent server and no network each get their own words", async () => {
  await launch();
  await trySigningIn();
  expect(await screen.findByText("Can't reach the server")).toBeOnTheScreen();

  fakeServer.on("POST /auth/sign-in", refusal("WRONG_CREDENTIALS"));
  await press("Sign in");
  expect(await screen.findByText("That email and password don't match.")).toBeOnTheScreen();

  await setOffline();
  await press("Sign in");
  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByLabelText("Email")).toHaveDisplayValue("ripley@example.com");
});

test("sign-up checks each field, and is private unless asked", async () => {
  fakeServer.on("POST /auth/sign-up", refusal("EMAIL_TAKEN"));
  await launch("/sign-up");
  await press("Create account");
  expect(await screen.findByText("Use 3 to 30 characters")).toBeOnTheScreen();
  expect(screen.getByText("Enter your email")).toBeOnTheScreen();
  expect(screen.getByText("Use at least 8 characters")).toBeOnTheScreen();

  type("Display name", "Ripley");
  type("Email", "ripley@example.com");
  type("Password", "nostromo-1979");
  await press("Create account");
  expect(await screen.findByText("That email already has an account.")).toBeOnTheScreen();
  expect(fakeServer.requests("POST /auth/sign-up").map(({ body }) => body.isPublic)).toEqual([
    false,
  ]);
});

test("an expired session returns to Sign in and keeps the outbox", async () => {
  const { id } = signIn();
  await launch();
  await act(async () => void addItem(ALIEN));
  fakeServer.on("GET /me", refusal("SIGNED_OUT"));
  await act(() => refreshAccount().catch(() => {}));

  expect(await screen.findByText("Your session has ended")).toBeOnTheScreen();
  expect(screen.getByLabelText("Email")).toHaveDisplayValue("ripley@example.com");
  expect(SecureStore.getItem("shelf.token")).toBeNull();
  expect(accountStore(id, "outbox").getAllKeys()).not.toEqual([]);
});

test.each([
  ["the same email is offered its shelf", "ripley@example.com", false, ["Alien"], false],
  ["another email is not", "ash@example.com", false, [], true],
  ["nobody is offered a deleted account's", "ripley@example.com", true, [], false],
])("after a server has lost an account, %s", async (_, email, deleted, offered, kept) => {
  const { id } = signIn();
  await launch();
  await act(async () => void (await addItem(ALIEN)));
  fakeServer.on("GET /me", refusal("SIGNED_OUT"));
  await act(() => refreshAccount().catch(() => {}));

  fakeServer.on("GET /auth/deletions/{id}", { deleted });
  fakeServer.on("GET /me", anAccount({ email }));
  await act(() => beginSession("fresh"));
  await screen.findByText("The shelf");
  await waitFor(() => expect(accountStore(id, "outbox").getAllKeys().length > 0).toBe(kept));
  expect(openCollection().state.unsaved.map(({ row }) => row.title)).toEqual(offered);
});

test("signing out warns of unsent work, then leaves nothing", async () => {
  const { id } = signIn();
  const clearPictures = jest.spyOn(Image, "clearDiskCache").mockResolvedValue(true);
  await launch("/settings");
  await act(async () => void addItem(ALIEN));

  await press("Sign out");
  expect((await answerAlert("Cancel")).message).toMatch(/^1 change /);
  expect(accountStore(id, "outbox").getAllKeys()).not.toEqual([]);

  await press("Sign out");
  await answerAlert("Sign out anyway");
  await waitFor(() => expect(screen).toHavePathname("/sign-in"));
  expect(accountStore(id, "outbox").getAllKeys()).toEqual([]);
  expect(SecureStore.getItem("shelf.token")).toBeNull();
  expect(clearPictures).toHaveBeenCalledTimes(1);
  expect(screen.queryByText("Your session has ended")).toBeNull();
});

test("the app's link signs a new person in and asks for a name", async () => {
  const account = anAccount({ displayName: null, hasPassword: false });
  fakeServer.on("POST /auth/magic-link/verify", { token: "fresh", passwordRevoked: false });
  fakeServer.on("POST /auth/magic-link/check", { revokesPassword: false });
  fakeServer.on("PATCH /me", ({ body }) => Object.assign(account, body));
  await launch("/link?kind=magic&token=abc");
  expect(screen.queryByText("Open in the phone app")).toBeNull();

  await press("Sign in here");
  expect(await screen.findByText("Can't reach the server")).toBeOnTheScreen();
  fakeServer.on("GET /me", account);
  await press("Sign in here");
  await screen.findByText("Welcome to Shelf");
  expect(fakeServer.requests("POST /auth/magic-link/verify")).toHaveLength(1);

  type("Display name", "Newt");
  await press("Continue");
  expect(await screen.findByText("The shelf")).toBeOnTheScreen();
});

test("a link that revokes the password warns of it first, then offers a new one", async () => {
  fakeServer.on("POST /auth/magic-link/verify", { token: "fresh", passwordRevoked: true });
  fakeServer.on("GET /me", anAccount({ hasPassword: false }));
  fakeServer.on("POST /auth/password", { ok: true });
  await launch("/link?kind=magic&token=abc");
  await screen.findByText("Can't reach the server");
  fakeServer.on("POST /auth/magic-link/check", { revokesPassword: true });
  await press("Sign in here");
  await screen.findByText("This will remove your password");
  expect(fakeServer.requests("POST /auth/magic-link/verify")).toEqual([]);

  await press("Sign in here");
  fireEvent.changeText(await screen.findByLabelText("New password"), "sulaco-1986");
  await press("Save password");

  expect(await screen.findByText("The shelf")).toBeOnTheScreen();
  expect(fakeServer.requests("POST /auth/password")[0].body).toEqual({ password: "sulaco-1986" });
});
