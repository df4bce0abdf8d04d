import "./dashboard.css";
import { useMutation } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import { ReportsPage, useOpenReportsQuery } from "../features/reports";
import { ReviewsPage, useOpenReviewsQuery } from "../features/reviews";
import { endSession } from "../shared/api";
import logoUrl from "../shared/logo.svg";
import { getProblemCode } from "../shared/problems";
import { StatusPanel } from "../shared/StatusPanel";
import { NavigationTab } from "./NavigationTab";

export function Dashboard(): ReactElement {
  const [page, setPage] = useState<"reviews" | "reports">("reviews");
  const reviewsQuery = useOpenReviewsQuery();
  const reportsQuery = useOpenReportsQuery();
  const signOutMutation = useMutation({ mutationFn: endSession });

  if (getProblemCode(reviewsQuery.error) === "reviewer_required") {
    return (
      <main className="page">
        <StatusPanel
          title="This account isn't a reviewer"
          message="The console is for Triplate staff. Sign in with a reviewer's email address."
          action={{ label: "Sign out", onClick: () => signOutMutation.mutate() }}
        />
      </main>
    );
  }

  return (
    <>
      <header className="header">
        <span className="brand">
          <img src={logoUrl} alt="" width={28} height={28} />
          Triplate
        </span>
        <nav aria-label="Queues">
          <NavigationTab
            label="Reviews"
            itemCount={reviewsQuery.data?.length}
            isCurrent={page === "reviews"}
            onClick={() => setPage("reviews")}
          />
          <NavigationTab
            label="Reports"
            itemCount={reportsQuery.data?.length}
            isCurrent={page === "reports"}
            onClick={() => setPage("reports")}
          />
        </nav>
        <button type="button" className="button ghost" onClick={() => signOutMutation.mutate()}>
          Sign out
        </button>
      </header>
      <main className="page">
        {(reviewsQuery.isRefetchError || reportsQuery.isRefetchError) && (
          <p className="connection-warning error" role="alert">
            Can’t reach the server, so this queue may be out of date.
          </p>
        )}
        {page === "reviews" ? <ReviewsPage query={reviewsQuery} /> : <ReportsPage query={reportsQuery} />}
      </main>
    </>
  );
}
