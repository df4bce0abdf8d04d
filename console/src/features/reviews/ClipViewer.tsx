import "./clipViewer.css";
import type { UseQueryResult } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import { MediaFallback } from "./MediaFallback";
import { StillFrames } from "./StillFrames";
import { useBlobSource } from "./useBlobSource";

function LoopingVideo({ video, onError }: { video: Blob; onError: () => void }): ReactElement {
  const videoRef = useBlobSource(video);
  return <video ref={videoRef} aria-label="Meal clip" autoPlay controls loop muted playsInline onError={onError} />;
}

export function ClipViewer({ clipId, videoQuery }: { clipId: string; videoQuery: UseQueryResult<Blob> }): ReactElement {
  const [mode, setMode] = useState<"video" | "stills" | "unplayable">("video");

  function renderMedia(): ReactElement {
    if (mode !== "video") return <StillFrames clipId={clipId} />;
    if (!videoQuery.data) return <MediaFallback query={videoQuery} mediaName="clip" />;
    return <LoopingVideo video={videoQuery.data} onError={() => setMode("unplayable")} />;
  }

  return (
    <div className="clip-viewer">
      {renderMedia()}
      {mode === "unplayable" ? (
        <p>This browser can’t play the clip, so here are still frames from it.</p>
      ) : (
        <button type="button" className="button ghost" onClick={() => setMode(mode === "video" ? "stills" : "video")}>
          {mode === "video" ? "Show still frames" : "Play the clip"}
        </button>
      )}
    </div>
  );
}
