import { dropTimers } from "./timers";
import { readdirSync } from "node:fs";
import "react-native-gesture-handler/jestSetup";
import "./app-state";
import { dialogModule } from "./date-dialogs";
import "./links";
import { discardPhone, resetPhone } from "./phone";
import "./share-sheet";

jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock("react-native-reanimated", () => ({
  ...require("react-native-reanimated/mock"),
  useReducedMotion: () => false,
}));
jest.mock("react-native-keyboard-controller", () => require("react-native-keyboard-controller/jest"));
jest.mock("react-native-safe-area-context", () => require("react-native-safe-area-context/jest/mock").default);
jest.mock("@gorhom/bottom-sheet", () => ({ __esModule: true, ...require("@gorhom/bottom-sheet/mock") }));
jest.mock("expo-font", () => ({ ...jest.requireActual("expo-font"), useFonts: () => [true, null] }));
jest.mock("expo-linking", () => ({
  ...jest.requireActual("expo-linking"),
  createURL: (path) => `allergy-diary://${path}`,
  ...require("./links").linking,
}));
jest.mock("../../node_modules/expo-quick-actions/build/index", () => require("expo-quick-actions"));
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(60),
  };
});
for (const [name, action] of [
  ["Date", "dateSetAction"],
  ["Time", "timeSetAction"],
]) {
  for (const style of ["", "Material"]) {
    jest.doMock(`@react-native-community/datetimepicker/src/specs/NativeModule${style}${name}Picker`, () =>
      dialogModule(action),
    );
  }
}

// React takes a stack for every element that it makes, and Jest asks for a hundred frames of each.
Error.stackTraceLimit = 12;

// Each of React Native's exports is a getter that calls `require`, which is slow under Jest.
const reactNative = require("react-native");
for (const [name, { get }] of Object.entries(Object.getOwnPropertyDescriptors(reactNative))) {
  let value;
  if (get) Object.defineProperty(reactNative, name, { get: () => (value ??= get()) });
}

// Hermes lacks these, so code that needs them must fail here too.
for (const name of ["PluralRules", "ListFormat", "RelativeTimeFormat", "DisplayNames", "Segmenter"]) delete Intl[name];
delete Array.prototype.toSorted;
delete globalThis.crypto;
// Hermes has no Buffer either. Marked as a polyfill, it does not make libraries take Expo's TextDecoder for Node's.
Buffer.TYPED_ARRAY_SUPPORT = true;
require("~/lib/polyfills");

// Each declares its part of the phone's state, which a test may set before the app first uses it.
for (const file of readdirSync("test/device")) require(`../device/${file}`);

beforeEach(resetPhone);
afterAll(discardPhone);
afterAll(dropTimers);
