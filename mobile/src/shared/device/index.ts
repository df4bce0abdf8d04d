export { monitorDeviceState, useIsForeground, useIsOnline } from "./deviceState";
export { getPermissionState, usePermission, type PermissionAdapter, type PermissionState } from "./permissions";
