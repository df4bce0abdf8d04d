import "react-native-gesture-handler/jestSetup";

jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));
jest.mock("react-native-reanimated", () => jest.requireActual("react-native-reanimated/mock"));

// Reanimated's mock lacks this hook. It is added in place because expo-router registers the same mock again.
jest.requireActual("react-native-reanimated/mock").useReducedMotion = jest.fn(() => false);
