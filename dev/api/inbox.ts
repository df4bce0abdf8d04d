import { MailDev } from "maildev";
import { verifyVariable } from "../../api/src/shared/config";
import type { Mailer } from "../../api/src/shared/mailer";
import { INBOX_PORT, SMTP_PORT } from "./environment";
import { findSignInCode } from "./signInCode";

export async function startInbox(): Promise<MailDev> {
  const inbox = new MailDev({ smtp: SMTP_PORT, web: INBOX_PORT, ip: "127.0.0.1", webIp: "127.0.0.1", silent: true });
  await verifyVariable("SMTP_PORT or INBOX_PORT", inbox.start());
  return inbox;
}

/** Also prints each sign-in code that `mailer` delivers. */
export function addCodePrinting(mailer: Mailer): Mailer {
  return {
    async sendMail(mail) {
      await mailer.sendMail(mail);
      const code = findSignInCode(mail.text);
      if (code) console.log(`Sign-in code for ${mail.to}: ${code}`);
    },
  };
}
