import "react-native-gesture-handler/jestSetup";
import { INJECTED_FAILURE_MESSAGE } from "./constants";

jest.mock("react-native-worklets", () => require("react-native-worklets/lib/module/mock"));
// expo-router's testing library replaces Reanimated with this mock, which lacks APIs that the app uses.
jest.mock("react-native-reanimated/mock", () => jest.requireActual("react-native-reanimated"));
jest.mock("react-native-keyboard-controller", () => {
  const libraryMock = require("react-native-keyboard-controller/jest");
  // Reanimated warns about an animated ref to a scroll view that has no native tag.
  class KeyboardAwareScrollView extends libraryMock.KeyboardAwareScrollView {
    getScrollableNode() {
      return 1;
    }
  }
  return { ...libraryMock, KeyboardAwareScrollView };
});
jest.mock("react-native-safe-area-context", () => require("react-native-safe-area-context/jest/mock").default);
jest.mock("expo-font", () => ({ ...jest.requireActual("expo-font"), isLoaded: () => true }));

// React captures a stack for each element, which at Jest's 100 frames takes a sixth of a screen test.
Error.stackTraceLimit = 10;

// The app logs a failed write. A failure that the test injected is expected, so it stays out of the output.
const printWarning = console.warn;
console.warn = (...args) => {
  if (!args.some((arg) => arg?.message === INJECTED_FAILURE_MESSAGE)) printWarning(...args);
};
