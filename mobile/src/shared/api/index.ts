export { ApiError, getErrorMessage, getProblemMessage, hasProblemCode, isRetryableError } from "./apiError";
export { ApiProvider, useApiClient, useTokenManager } from "./ApiProvider";
export { getCurrentDateRange, invalidateProgressQueries, useProgressInvalidation } from "./progressQueries";
export { USER_QUERY_KEY } from "./queryKeys";
export { QueryProvider } from "./QueryProvider";
