// The dev entry point of the API, the worker and the SMTP inbox. With --lan, the API also listens on the local network.
import { parseArgs } from "node:util";
import cors from "@fastify/cors";
import { createApp } from "../../api/src/app";
import { createAppDependencies, startListening } from "../../api/src/process/apiProcess";
import { registerShutdownHandler, runEntryPoint } from "../../api/src/process/lifecycle";
import { superviseWorkerProcess } from "../../api/src/process/workerSupervisor";
import { localPurchaseVerifier } from "../billing/localPurchaseVerifier";
import { adjustableClock } from "./adjustableClock";
import { ensureDevDatabase } from "./devDatabase";
import { INBOX_URL, loadDevConfig, loadLanConfig, TEST_LOGINS } from "./environment";
import { addCodePrinting, startInbox } from "./inbox";
import { registerDevRoutes } from "./router";
import { seedTestUser } from "./seedTestUser";

const PREVIEW_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\]):\d+$/;

await runEntryPoint(async () => {
  const { values } = parseArgs({ options: { lan: { type: "boolean" } } });
  const config = values.lan ? loadLanConfig() : loadDevConfig();
  await ensureDevDatabase();
  const inbox = await startInbox();

  const dependencies = await createAppDependencies(config, adjustableClock);
  const app = await createApp({
    ...dependencies,
    mailer: addCodePrinting(dependencies.mailer),
    purchaseVerifier: localPurchaseVerifier,
  });
  await app.register(cors, { origin: PREVIEW_ORIGIN_PATTERN, methods: ["GET", "POST", "PUT", "DELETE"] });
  registerDevRoutes(app, config.publicUrl);
  await seedTestUser(dependencies);
  await startListening(app, config);

  const supervisor = superviseWorkerProcess(import.meta.url, dependencies.logger);
  registerShutdownHandler(dependencies, () => Promise.all([app.close(), supervisor.stopWorkerProcess(), inbox.stop()]));

  console.log(`API             ${config.publicUrl}`);
  console.log(`Review console  ${config.publicUrl}/console/`);
  console.log(`E-mail inbox    ${INBOX_URL}`);
  console.log(`Test logins     ${TEST_LOGINS.user} (a month of history), ${TEST_LOGINS.reviewer} (reviewer)`);
  console.log("Each sign-in code is printed here, and is in the inbox.");
});
