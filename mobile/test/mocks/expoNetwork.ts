export const mockNetwork = { isConnected: true, listeners: new Set() };

export function emitNetworkState(isConnected) {
  mockNetwork.isConnected = isConnected;
  mockNetwork.listeners.forEach(listener => listener({ isConnected }));
}

jest.mock("expo-network", () => ({
  getNetworkStateAsync: async () => ({ isConnected: mockNetwork.isConnected }),
  addNetworkStateListener: listener => {
    mockNetwork.listeners.add(listener);
    return { remove: () => mockNetwork.listeners.delete(listener) };
  },
}));

beforeEach(() => {
  mockNetwork.isConnected = true;
});
