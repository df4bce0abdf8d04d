import type { ReactElement } from "react";
import { MediaFallback } from "./MediaFallback";
import { useClipFramesQuery } from "./queries";
import { useBlobSource } from "./useBlobSource";

function StillFrame({ frame, index }: { frame: Blob; index: number }): ReactElement {
  const imageRef = useBlobSource(frame);
  return <img ref={imageRef} alt={`Still frame ${index + 1}`} />;
}

export function StillFrames({ clipId }: { clipId: string }): ReactElement {
  const framesQuery = useClipFramesQuery(clipId);
  if (!framesQuery.data) return <MediaFallback query={framesQuery} mediaName="still frames" />;
  return (
    <div className="still-frames">
      {framesQuery.data.map((frame, index) => (
        <StillFrame key={index} frame={frame} index={index} />
      ))}
    </div>
  );
}
