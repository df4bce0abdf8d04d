export { reviewRequests } from "./models";
export { notifyReviewers } from "./notifyReviewers";
export { registerReviewRoutes } from "./router";
export { serializeReview } from "./serializeReview";
