import { subHours } from "date-fns/subHours";
import { lte } from "drizzle-orm";
import type { Clock } from "../../shared/clock";
import type { Config } from "../../shared/config";
import type { Database } from "../../shared/database";
import type { Logger } from "../../shared/logger";
import type { Mailer } from "../../shared/mailer";
import { listOpenReports } from "../coach";
import { listOpenReviews } from "./listOpenReviews";
import { reviewerNotifications } from "./models";

interface NotificationDependencies {
  config: Config;
  database: Database;
  clock: Clock;
  logger: Logger;
  mailer: Mailer;
}

async function notifyReviewer(dependencies: NotificationDependencies, reviewerEmail: string): Promise<void> {
  const { config, database, clock, mailer } = dependencies;
  const openReviews = await listOpenReviews(dependencies, reviewerEmail);
  const openReports = await listOpenReports(database);
  if (openReviews.length + openReports.length === 0) return;

  const sentAt = clock.getCurrentTime();
  // A failed delivery rolls `sentAt` back, so that the next run retries.
  await database.transaction(async transaction => {
    const { rowCount } = await transaction
      .insert(reviewerNotifications)
      .values({ reviewerEmail, sentAt })
      .onConflictDoUpdate({
        target: reviewerNotifications.reviewerEmail,
        set: { sentAt },
        setWhere: lte(reviewerNotifications.sentAt, subHours(sentAt, 1)),
      });
    if (rowCount === 0) return;
    await mailer.sendMail({
      to: reviewerEmail,
      subject: "Triplate: your review queue has work waiting",
      text: [
        `Meals to review: ${openReviews.length}`,
        `Reported coach messages: ${openReports.length}`,
        "",
        `Open the review console: ${config.publicUrl}/console/`,
      ].join("\n"),
    });
  });
}

/** E-mails each reviewer who has open reviews or coach reports waiting, at most once an hour. */
export async function notifyReviewers(dependencies: NotificationDependencies): Promise<void> {
  for (const reviewerEmail of dependencies.config.reviewerEmails) {
    await notifyReviewer(dependencies, reviewerEmail).catch((error: unknown) =>
      dependencies.logger.error({ err: error }, "reviewer notification failed"),
    );
  }
}
