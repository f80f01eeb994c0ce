import { fakeServer } from "@test/fake-server";
import { signIn } from "@test/screens";

import { currentAccount, refreshAccount, setAccount } from "./session";

test("a reading of the account that a checkout overtakes does not bring Free back", async () => {
  signIn();
  let onServer = currentAccount();
  fakeServer.on("GET /me", () => {
    const reply = onServer;
    onServer = { ...onServer, plan: "pro" };
    setAccount({ plan: "pro" });
    return reply;
  });
  await refreshAccount();
  expect(currentAccount().plan).toBe("pro");
  expect(fakeServer.requests("GET /me")).toHaveLength(2);
});
