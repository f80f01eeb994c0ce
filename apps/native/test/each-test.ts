import { cleanup } from "@testing-library/react-native";
import { Alert } from "react-native";

import { hasNetworkAtom, serverAnswersAtom } from "@/lib/connection";
import { queryCache } from "@/lib/query-cache";
import { dropSession } from "@/lib/session-state";
import { store } from "@/lib/store";
import { drawnToastAtom } from "@/lib/toast";

import { fakeServer } from "./fake-server";

// A timer that waits to collect a query would keep Jest from ending.
const { queries, mutations } = queryCache.getDefaultOptions();
queryCache.setDefaultOptions({
  queries: { ...queries, gcTime: Infinity },
  mutations: { ...mutations, gcTime: Infinity },
});

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(Alert, "alert").mockImplementation(() => {});
  globalThis.fetch = fakeServer.fetch;
});

afterEach(async () => {
  cleanup();
  await dropSession();
  fakeServer.reset();
  queryCache.clear();
  store.set(hasNetworkAtom, true);
  store.set(serverAnswersAtom, true);
  store.set(drawnToastAtom, null);
});
