import { purchaseRequestSchema, userSchema } from "@triplate/contract";
import type { FastifyBaseLogger } from "fastify";
import type { Clock } from "../../shared/clock";
import type { Database } from "../../shared/database";
import type { App } from "../../shared/http";
import { ProblemError } from "../../shared/problem";
import { serializeUser } from "../users";
import type { PurchaseVerifier, VerifiedPurchase } from "./purchaseVerifier";
import { recordPurchase } from "./recordPurchase";

interface PremiumDependencies {
  database: Database;
  clock: Clock;
  purchaseVerifier?: PurchaseVerifier;
}

async function requireValidReceipt(
  verifier: PurchaseVerifier | undefined,
  receipt: string,
  logger: FastifyBaseLogger,
): Promise<VerifiedPurchase> {
  if (!verifier)
    throw new ProblemError("invalid_receipt", "receipt cannot be verified: no PurchaseVerifier is configured");
  const purchase = await verifier.verifyReceipt(receipt).catch((error: unknown) => {
    logger.error({ err: error }, "receipt verification failed");
    throw new ProblemError("service_unavailable", "receipt cannot be verified: the store is unreachable");
  });
  if (!purchase) throw new ProblemError("invalid_receipt", "receipt was not issued by a supported store");
  return purchase;
}

export function registerPremiumRoutes(app: App, { database, clock, purchaseVerifier }: PremiumDependencies): void {
  app.post(
    "/purchases",
    {
      onRequest: app.authenticateUser,
      schema: { summary: "Record a store receipt", body: purchaseRequestSchema, response: { 200: userSchema } },
    },
    async request => {
      const purchase = await requireValidReceipt(purchaseVerifier, request.body.receipt, request.log);
      const owner = await recordPurchase(database, purchase, request.user.id);
      if (owner?.id !== request.user.id) {
        throw new ProblemError(
          "purchase_linked_to_other_account",
          "the purchase in receipt belongs to another account",
        );
      }
      return serializeUser(owner, clock.getCurrentTime());
    },
  );
}
