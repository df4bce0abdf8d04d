import type { ReactElement } from "react";
import { Button, Text } from "@/shared/ui";
import { PanelSection } from "../../panel/PanelSection";
import { simulateReturnToForeground } from "../../panel/simulateForeground";
import { useCameraImageStore } from "../adapters/cameraStream";

function selectImageFile(imageFile: File | null): void {
  useCameraImageStore.setState({ imageFile });
  simulateReturnToForeground();
}

export function CameraControls(): ReactElement {
  const imageFile = useCameraImageStore(state => state.imageFile);
  return (
    <PanelSection title="Camera">
      <Text color="muted">
        {imageFile ? `Shows ${imageFile.name}.` : "Shows the webcam, or an image that you choose."}
      </Text>
      {imageFile ? (
        <Button label="Use the webcam" variant="secondary" onPress={() => selectImageFile(null)} />
      ) : (
        <input
          type="file"
          accept="image/*"
          aria-label="Camera image"
          onChange={event => selectImageFile(event.target.files?.[0] ?? null)}
        />
      )}
    </PanelSection>
  );
}
