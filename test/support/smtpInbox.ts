import { once } from "node:events";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";
import type { Mail } from "../../api/src/shared/mailer";
import { findSignInCode } from "../../dev/api/signInCode";

export interface SmtpInbox {
  url: string;
  /** Oldest first. A message is listed before its sender receives the acknowledgement. */
  listMails(recipient: string): Mail[];
  getSignInCode(recipient: string): string;
  stopInbox(): Promise<void>;
}

/** Starts an SMTP server on a free loopback port. */
export async function startSmtpInbox(): Promise<SmtpInbox> {
  const mails: Mail[] = [];
  const smtpServer = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ["STARTTLS"],
    onData(stream, session, acknowledgeMessage) {
      simpleParser(stream).then(({ subject = "", text = "" }) => {
        mails.push(...session.envelope.rcptTo.map(({ address }) => ({ to: address, subject, text })));
        acknowledgeMessage();
      }, acknowledgeMessage);
    },
  });
  const listener = smtpServer.listen(0, "127.0.0.1");
  await once(listener, "listening");
  const { port } = listener.address() as { port: number };

  const listMails = (recipient: string): Mail[] => mails.filter(mail => mail.to === recipient);
  return {
    url: `smtp://127.0.0.1:${port}`,
    listMails,
    getSignInCode(recipient) {
      const code = listMails(recipient)
        .flatMap(mail => findSignInCode(mail.text) ?? [])
        .at(-1);
      if (!code) throw new Error(`no sign-in code was sent to ${recipient}`);
      return code;
    },
    stopInbox: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}
