import { parseApiBaseUrl } from "./apiBaseUrl";

it.each([
  ["https://api.example.com/", "https://api.example.com"],
  ["http://localhost:3000", "http://localhost:3000"],
])("accepts %s", (value, expected) => {
  expect(parseApiBaseUrl(value)).toBe(expected);
});

it.each([undefined, "", "api.example.com", "http://api.example.com", "http://localhost.example.com"])(
  "rejects %j",
  value => {
    expect(() => parseApiBaseUrl(value)).toThrow("EXPO_PUBLIC_API_URL");
  },
);
