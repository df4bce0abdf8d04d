import type { PermissionAdapter } from "../device";

export type Reminders = PermissionAdapter;
