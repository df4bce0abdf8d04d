// Starts the dev backend with the browser preview, or, with --phone, with Metro for a development build.
import { parseArgs } from "node:util";
import { concurrently, type ConcurrentlyCommandInput } from "concurrently";
import { execa } from "execa";
import { runEntryPoint } from "../api/src/process/lifecycle";
import { ensureDevDatabase } from "./api/devDatabase";
import { getLanAddress, loadDevConfig, loadLanConfig } from "./api/environment";
import { EXPO_ENVIRONMENT } from "./expoEnvironment";

const METRO_PORT = Number(process.env.METRO_PORT || 8081);
const API_COMMAND = "node --import tsx dev/api/main.ts";

function listPreviewCommands(): ConcurrentlyCommandInput[] {
  return [
    { name: "api", command: API_COMMAND },
    {
      name: "preview",
      command: `expo start dev/browser --localhost --port ${METRO_PORT}`,
      env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: loadDevConfig().publicUrl },
    },
  ];
}

function listPhoneCommands(): ConcurrentlyCommandInput[] {
  return [
    { name: "api", command: `${API_COMMAND} --lan` },
    {
      name: "metro",
      command: `expo start dev/phone --dev-client --port ${METRO_PORT}`,
      env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: loadLanConfig().publicUrl },
    },
  ];
}

await runEntryPoint(async () => {
  const { phone: isPhone } = parseArgs({ options: { phone: { type: "boolean" } } }).values;
  await ensureDevDatabase();
  await execa`npm run build --workspace console`;

  console.log(
    isPhone
      ? `In the development build, open http://${getLanAddress()}:${METRO_PORT}`
      : `App preview: http://localhost:${METRO_PORT}`,
  );
  const commands = isPhone ? listPhoneCommands() : listPreviewCommands();
  await concurrently(commands, { killOthersOn: ["failure", "success"] }).result.catch(() => process.exit(1));
});
