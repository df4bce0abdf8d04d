import { isReviewWindowOpen } from "@triplate/contract";
import { useEffect } from "react";
import { discardClip, useClips, type MealClip } from "@/entities/clip";
import { useCalendar } from "@/entities/day";
import { findMeal, usePlan } from "@/entities/meal";
import { useServices } from "@/shared/services";

/** Deletes the clips that Check result no longer needs to play. A queued clip is never deleted. */
export function useClipCleanup(): void {
  const { clipFiles } = useServices();
  const clips = useClips();
  const { meals } = usePlan();
  const { today, openDates } = useCalendar();

  useEffect(() => {
    function isObsolete(clip: MealClip): boolean {
      if (clip.uploadState === "queued" || openDates.includes(clip.date)) return false;
      return findMeal(meals, clip)?.status === "done" || !isReviewWindowOpen(clip.date, today);
    }

    for (const clip of clips.filter(isObsolete)) void discardClip(clipFiles, clip.id);
  }, [clipFiles, clips, meals, today, openDates]);
}
