import type { ReactElement } from "react";
import type { MealResult } from "../model/useMealResult";
import { RejectedSummary, UploadingSummary, WaitingSummary } from "./UploadSummaries";
import { CheckingSummary, DoneSummary, FailedSummary, UnderReviewSummary } from "./VerdictSummaries";

export function ResultSummary({ result }: { result: MealResult }): ReactElement {
  switch (result.status) {
    case "uploading":
      return <UploadingSummary clip={result.clip} />;
    case "waiting":
      return <WaitingSummary clip={result.clip} />;
    case "rejected":
      return <RejectedSummary clip={result.clip} />;
    case "checking":
      return <CheckingSummary result={result} />;
    case "done":
      return <DoneSummary result={result} />;
    case "failed":
      return <FailedSummary result={result} />;
    case "under_review":
      return <UnderReviewSummary result={result} />;
  }
}
