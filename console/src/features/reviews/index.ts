export { useOpenReviewsQuery } from "./queries";
export { ReviewsPage } from "./ReviewsPage";
