import { router } from "expo-router";
import type { ReactElement } from "react";
import type { MealKey } from "@/entities/meal";
import { Button } from "@/shared/ui";

interface OpenCaptureButtonProps {
  mealKey: MealKey;
  label: string;
}

/** Capture and Check result replace each other, so going back never passes through an earlier attempt. */
export function OpenCaptureButton({ mealKey: { date, slot }, label }: OpenCaptureButtonProps): ReactElement {
  return (
    <Button
      label={label}
      icon="videocam"
      onPress={() => router.replace({ pathname: "/capture", params: { date, slot } })}
    />
  );
}
