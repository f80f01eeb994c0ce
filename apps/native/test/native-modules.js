// Stand-ins for the native modules that every screen touches.

jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);

// MMKV sees Jest and keeps its data in memory, but still imports this.
jest.mock("react-native-nitro-modules", () => ({ NitroModules: {} }));

jest.mock("burnt", () => ({ toast: jest.fn() }));

jest.mock("expo-crypto", () => require("node:crypto"));

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  selectionAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
  performAndroidHapticsAsync: jest.fn(async () => {}),
}));

jest.mock("expo-network", () => ({
  getNetworkStateAsync: jest.fn(async () => ({ isConnected: true })),
  addNetworkStateListener: jest.fn(() => ({ remove() {} })),
}));

jest.mock("expo-secure-store", () => {
  const vault = new Map();
  return {
    getItem: jest.fn((key) => vault.get(key) ?? null),
    setItem: jest.fn((key, value) => void vault.set(key, value)),
    deleteItemAsync: jest.fn(async (key) => void vault.delete(key)),
  };
});

// With no layout pass, a list would draw no rows.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const box = (width, height) => () => ({ x: 0, y: 0, width, height });
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: box(390, 844),
    measureFirstChildLayout: box(390, 844),
    measureItemLayout: box(390, 60),
  };
});

// Android's date and time dialogs are looked up as soon as the picker is imported.
for (const dialog of ["Date", "Time", "MaterialDate", "MaterialTime"]) {
  jest.doMock(
    `@react-native-community/datetimepicker/src/specs/NativeModule${dialog}Picker`,
    () => ({
      open: jest.fn(),
      dismiss: jest.fn(),
    }),
  );
}

// A socket that never opens. Node's own, where it has one, would really dial out.
globalThis.WebSocket = class extends EventTarget {
  send() {}
  close() {}
};

jest.mock("react-native/Libraries/Core/Devtools/getDevServer", () => ({
  __esModule: true,
  default: () => ({ url: "http://localhost:8081/" }),
}));
