import type { ReactElement } from "react";
import { useUserQuery } from "@/entities/user";
import { usePermission } from "@/shared/device";
import { useServices } from "@/shared/services";
import { QueryFallback, Screen } from "@/shared/ui";
import { OnboardingFlow } from "./OnboardingFlow";

export function OnboardingScreen(): ReactElement {
  const services = useServices();
  const userQuery = useUserQuery();
  const { state: camera } = usePermission(services.camera);
  const { state: notifications } = usePermission(services.reminders);

  if (!userQuery.data || !camera || !notifications) {
    return (
      <Screen>
        <QueryFallback query={userQuery} />
      </Screen>
    );
  }
  return <OnboardingFlow user={userQuery.data} permissions={{ camera, notifications }} />;
}
