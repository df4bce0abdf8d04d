export const mockMmkvItems = new Map();

jest.mock("react-native-mmkv", () => ({
  createMMKV: () => ({
    getString: key => mockMmkvItems.get(key),
    set: (key, value) => void mockMmkvItems.set(key, value),
    remove: key => mockMmkvItems.delete(key),
    clearAll: () => mockMmkvItems.clear(),
  }),
}));
