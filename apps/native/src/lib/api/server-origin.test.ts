jest.mock("react-native/Libraries/Core/Devtools/getDevServer", () => ({
  __esModule: true,
  default: () => ({ url: "http://192.168.1.20:8081/" }),
}));

function originWith(serverUrl) {
  let origin;
  jest.isolateModules(() => {
    jest.doMock("expo-constants", () => ({ expoConfig: { extra: { serverUrl } } }));
    origin = require("./server-origin").SERVER_ORIGIN;
  });
  return origin;
}

test("the server's address comes from the build, or else from the development machine", () => {
  expect(originWith("https://shelf.example.org/")).toBe("https://shelf.example.org");
  expect(originWith(undefined)).toBe("http://192.168.1.20:3000");
  expect(originWith("")).toBe("http://192.168.1.20:3000");
});
