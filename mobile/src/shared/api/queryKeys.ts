/** Defined here because sign-in and purchases also write the user to the cache. */
export const USER_QUERY_KEY = ["user"] as const;
