import type { PermissionState } from "@/shared/device";

const PERMISSION_STEPS = ["camera", "notifications"] as const;

type PermissionStep = (typeof PERMISSION_STEPS)[number];
export type OnboardingStep = "disclaimers" | "mealTimes" | PermissionStep;
export type PermissionStates = Record<PermissionStep, PermissionState>;

/** An existing account gets only the steps for permissions that this device can still request. */
export function listOnboardingSteps(isNewAccount: boolean, permissions: PermissionStates): OnboardingStep[] {
  if (isNewAccount) return ["disclaimers", "mealTimes", ...PERMISSION_STEPS];
  return PERMISSION_STEPS.filter(step => permissions[step] === "undetermined" || permissions[step] === "denied");
}
