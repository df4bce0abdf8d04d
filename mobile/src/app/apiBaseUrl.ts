import { z } from "zod";

const apiBaseUrlSchema = z.union([
  z.url({ protocol: /^https$/ }),
  z.url({ protocol: /^http$/, hostname: /^(localhost|127\.0\.0\.1)$/ }),
]);

export function parseApiBaseUrl(value: string | undefined): string {
  const { data: url } = apiBaseUrlSchema.safeParse(value);
  if (!url) throw new Error(`EXPO_PUBLIC_API_URL must be an https URL unless its host is loopback, got ${value}`);
  return url.replace(/\/$/, "");
}
