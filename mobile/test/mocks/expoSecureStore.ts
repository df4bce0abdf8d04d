export const mockSecureStore = { items: new Map(), isLocked: false };

function mockGetItems() {
  if (mockSecureStore.isLocked) throw new Error("User interaction is not allowed");
  return mockSecureStore.items;
}

jest.mock("expo-secure-store", () => ({
  getItemAsync: async key => mockGetItems().get(key) ?? null,
  setItemAsync: async (key, value) => void mockGetItems().set(key, value),
  deleteItemAsync: async key => void mockGetItems().delete(key),
}));

beforeEach(() => {
  mockSecureStore.items.clear();
  mockSecureStore.isLocked = false;
});
