const UNDETERMINED = { status: "undetermined", granted: false, canAskAgain: true };
const GRANTED = { status: "granted", granted: true, canAskAgain: true };

export const mockNotifications = { permission: UNDETERMINED, permissionAfterRequest: GRANTED };

jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationChannelAsync: jest.fn(async () => null),
  getPermissionsAsync: async () => mockNotifications.permission,
  requestPermissionsAsync: jest.fn(async () => {
    mockNotifications.permission = mockNotifications.permissionAfterRequest;
    return mockNotifications.permission;
  }),
}));

beforeEach(() => {
  Object.assign(mockNotifications, { permission: UNDETERMINED, permissionAfterRequest: GRANTED });
});
