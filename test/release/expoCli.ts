import { execa } from "execa";
import { EXPO_ENVIRONMENT } from "../../dev/expoEnvironment";

export function runExpoCli(projectDirectory: string, args: string[]) {
  const env = { ...EXPO_ENVIRONMENT, NODE_ENV: "production", EXPO_PUBLIC_API_URL: "https://api.example.com" };
  return execa("expo", args, { env, cwd: projectDirectory, preferLocal: true });
}
