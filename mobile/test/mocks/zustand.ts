import { mockMmkvItems } from "./mmkv";

const mockStores = new Set();

jest.mock("zustand", () => {
  const zustand = jest.requireActual("zustand");
  function createTrackedStore(createState) {
    const store = zustand.create(createState);
    mockStores.add(store);
    return store;
  }
  return { ...zustand, create: createState => (createState ? createTrackedStore(createState) : createTrackedStore) };
});

/** Discards the in-memory state of every store and reads MMKV again, as a new process would. */
export function reloadStores() {
  const persistedItems = new Map(mockMmkvItems);
  mockStores.forEach(store => store.setState(store.getInitialState(), true));
  persistedItems.forEach((value, key) => mockMmkvItems.set(key, value));
  mockStores.forEach(store => store.persist?.rehydrate());
}

beforeEach(() => {
  mockMmkvItems.clear();
  reloadStores();
});
