function originWith(expoConfig) {
  let origin;
  jest.isolateModules(() => {
    jest.doMock("expo-constants", () => ({ expoConfig }));
    origin = require("./server-origin").SERVER_ORIGIN;
  });
  return origin;
}

test("the server's address comes from the build, or else from the development machine", () => {
  const hostUri = "192.168.1.20:8081";
  expect(originWith({ hostUri, extra: { serverUrl: "https://shelf.example.org/" } })).toBe(
    "https://shelf.example.org",
  );
  expect(originWith({ hostUri, extra: {} })).toBe("http://192.168.1.20:3000");
});
