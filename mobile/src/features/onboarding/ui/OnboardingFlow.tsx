import type { User } from "@triplate/contract";
import { Redirect } from "expo-router";
import { useEffect, useState, type ReactElement } from "react";
import { completeOnboarding, useSessionStore } from "@/entities/session";
import { listOnboardingSteps, type PermissionStates } from "../model/onboardingSteps";
import { CameraStep } from "./CameraStep";
import { DisclaimersStep } from "./DisclaimersStep";
import { MealTimesStep } from "./MealTimesStep";
import { NotificationsStep } from "./NotificationsStep";

const STEP_COMPONENTS = {
  disclaimers: DisclaimersStep,
  mealTimes: MealTimesStep,
  camera: CameraStep,
  notifications: NotificationsStep,
};

interface OnboardingFlowProps {
  user: User;
  permissions: PermissionStates;
}

export function OnboardingFlow({ user, permissions }: OnboardingFlowProps): ReactElement | null {
  // Both are fixed at mount, because completing a step changes `user` or `permissions`.
  const [isNewAccount] = useState(!user.onboarded);
  const [steps] = useState(() => listOnboardingSteps(isNewAccount, permissions));
  const [stepIndex, setStepIndex] = useState(0);
  const hasCompletedOnboarding = useSessionStore(state => state.hasCompletedOnboarding);
  const step = steps[stepIndex];

  useEffect(() => {
    if (!step) completeOnboarding();
  }, [step]);

  if (hasCompletedOnboarding) return <Redirect href={isNewAccount ? "/plan" : "/"} />;
  if (!step) return null;

  const Step = STEP_COMPONENTS[step];
  return (
    <Step
      progress={{ stepIndex, stepCount: steps.length, onBack: () => setStepIndex(stepIndex - 1) }}
      onComplete={() => setStepIndex(stepIndex + 1)}
    />
  );
}
