const UNDETERMINED = { status: "undetermined", granted: false, canAskAgain: true };
export const GRANTED_PERMISSION = { status: "granted", granted: true, canAskAgain: true };
export const BLOCKED_PERMISSION = { status: "denied", granted: false, canAskAgain: false };

function createState() {
  return {
    permission: UNDETERMINED,
    permissionAfterRequest: GRANTED_PERMISSION,
    pendingRequests: new Map(),
    responseListeners: new Set(),
    lastResponse: null,
  };
}

export const mockNotifications = createState();

jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: "date" },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(async () => null),
  getPermissionsAsync: async () => mockNotifications.permission,
  requestPermissionsAsync: jest.fn(async () => {
    mockNotifications.permission = mockNotifications.permissionAfterRequest;
    return mockNotifications.permission;
  }),
  getAllScheduledNotificationsAsync: async () => [...mockNotifications.pendingRequests.values()],
  scheduleNotificationAsync: jest.fn(async request => {
    mockNotifications.pendingRequests.set(request.identifier, request);
    return request.identifier;
  }),
  cancelScheduledNotificationAsync: async identifier => void mockNotifications.pendingRequests.delete(identifier),
  cancelAllScheduledNotificationsAsync: async () => mockNotifications.pendingRequests.clear(),
  dismissAllNotificationsAsync: jest.fn(async () => undefined),
  getLastNotificationResponse: () => mockNotifications.lastResponse,
  clearLastNotificationResponse: () => {
    mockNotifications.lastResponse = null;
  },
  addNotificationResponseReceivedListener: listener => {
    mockNotifications.responseListeners.add(listener);
    return { remove: () => mockNotifications.responseListeners.delete(listener) };
  },
}));

/** Lists the pending requests of a channel, earliest first. */
export function listPendingRequests(channelId) {
  return [...mockNotifications.pendingRequests.values()]
    .filter(request => request.trigger.channelId === channelId)
    .sort((first, second) => first.trigger.date - second.trigger.date);
}

export function listTriggerTimes(channelId) {
  return listPendingRequests(channelId).map(request => request.trigger.date.toISOString());
}

export function emitNotificationTap(request) {
  const response = { notification: { request } };
  mockNotifications.lastResponse = response;
  mockNotifications.responseListeners.forEach(listener => listener(response));
}

beforeEach(() => {
  Object.assign(mockNotifications, createState());
});
