import { fakeServer, refusal } from "@test/fake-server";
import { answerAlert, showScreens, signIn } from "@test/screens";
import { act, fireEvent, within } from "@testing-library/react-native";
import { screen } from "expo-router/testing-library";
import { AppState } from "react-native";

import { signOutAfterAsking } from "@/features/auth/sign-out";
import { dispatchFrame } from "@/lib/socket";

import { ConversationScreen } from "./conversation-screen";
import { resendUnanswered } from "./unsent";

const SEND = "POST /conversations/{id}/messages";
const READ = "POST /conversations/{id}/read";

const message = (position, fields = {}) => ({
  id: `message-${position}`,
  conversationId: "chat",
  senderId: "dallas",
  position,
  kind: "text",
  body: `Line ${position}`,
  createdAt: "2026-05-25T12:00:00.000Z",
  readAt: null,
  ...fields,
});
const settle = (step = () => {}) => act(async () => (step(), jest.advanceTimersByTimeAsync(50)));
const receive = (one) => settle(() => dispatchFrame({ type: "message:new", message: one }));
const lines = () =>
  screen
    .getAllByTestId("message")
    .map((bubble) => within(bubble).getByText(/^Line/).props.children);

async function openChat(messages = []) {
  const account = signIn();
  fakeServer.on("GET /conversations/{id}", {
    id: "chat",
    role: "buyer",
    other: { id: "dallas", displayName: "Dallas", avatarUrl: null },
    listing: {
      contents: [],
      id: "listing",
      live: true,
      title: "Alien",
      year: 1979,
      posterPath: null,
      format: "VHS",
    },
  });
  fakeServer.on("GET /conversations/{id}/messages", { messages, nextCursor: null });
  fakeServer.on(READ, { ok: true });
  await showScreens({ "conversation/[id]": ConversationScreen }, "/conversation/chat");
  await settle();
  return account;
}

async function write(text) {
  fireEvent.changeText(screen.getByLabelText("Message"), text);
  await settle(() => fireEvent.press(screen.getByRole("button", { name: "Send" })));
}

test("a socket frame that comes twice or out of order is shown once, in order", async () => {
  await openChat([message(1)]);
  for (const position of [3, 1, 2, 3]) await receive(message(position));
  await receive(message(4, { conversationId: "another" }));
  expect(lines()).toEqual(["Line 3", "Line 2", "Line 1"]);
});

test("a message is marked as read only once the app is in front", async () => {
  await openChat();
  AppState.currentState = "background";
  await receive(message(1));
  expect(fakeServer.requests(READ)).toEqual([]);
  AppState.currentState = "active";
  await settle(() => AppState.addEventListener.mock.calls.forEach(([, tell]) => tell("active")));
  expect(fakeServer.requests(READ)).toMatchObject([{ body: { position: 1 } }]);
});

test("a message that arrives out of sight is marked once it is seen, and a failed mark is sent again", async () => {
  await openChat([message(1, { readAt: "2026-05-25T12:01:00.000Z" })]);
  const scrollTo = (y) =>
    settle(() =>
      fireEvent.scroll(screen.getByText("Line 1"), {
        nativeEvent: {
          contentOffset: { y },
          contentSize: { height: 2000 },
          layoutMeasurement: { height: 600 },
        },
      }),
    );
  await scrollTo(900);
  await receive(message(2));
  expect(fakeServer.requests(READ)).toEqual([]);

  fakeServer.on(READ, refusal("SERVER_FAULT"));
  await scrollTo(0);
  await settle();
  fakeServer.on(READ, { ok: true });
  await act(() => jest.advanceTimersByTimeAsync(10_000));
  expect(fakeServer.requests(READ).map(({ body }) => body.position)).toEqual([2, 2]);
});

test("a refused message stays until Retry, which sends it under the same id", async () => {
  const { id: senderId } = await openChat();
  fakeServer.on(SEND, refusal("BLOCKED"));
  await write("Line 1");
  await settle(resendUnanswered);
  expect(screen.getByText("Not sent")).toBeOnTheScreen();
  void signOutAfterAsking();
  expect((await answerAlert("Cancel")).title).toBe("Sign out and lose unsent changes?");

  fakeServer.on(SEND, ({ body }) => message(1, { id: body.messageId, senderId }));
  await settle(() => fireEvent.press(screen.getByRole("button", { name: "Retry" })));
  const [first, ...repeats] = fakeServer.requests(SEND);
  expect(repeats).toEqual([first]);
  expect(lines()).toEqual(["Line 1"]);
  expect(screen.getByText(/Sent$/)).toBeOnTheScreen();
});

test("an overlong message stays in its field, with the reason", async () => {
  await openChat();
  await write("x".repeat(2003));
  expect(screen.getByText(/This is 3 over/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Message").props.value).toHaveLength(2003);
  expect(fakeServer.requests(SEND)).toEqual([]);
});
