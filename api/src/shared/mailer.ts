import { createTransport } from "nodemailer";
import type { Config } from "./config";
import { isLoopbackHost } from "./loopback";

const SMTP_TIMEOUT_MS = 10_000;

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  sendMail(mail: Mail): Promise<void>;
}

/** Nodemailer reads its options from the query string. These override any that `smtpUrl` has. */
export function getTransportUrl(smtpUrl: string): string {
  const url = new URL(smtpUrl);
  const isLoopback = isLoopbackHost(url.hostname);
  const options = {
    requireTLS: !isLoopback,
    ignoreTLS: isLoopback,
    opportunisticTLS: false,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  };
  for (const [name, value] of Object.entries(options)) url.searchParams.set(name, String(value));
  return url.href;
}

export function createSmtpMailer({ smtpUrl, mailFrom }: Pick<Config, "smtpUrl" | "mailFrom">): Mailer {
  const transport = createTransport(getTransportUrl(smtpUrl));
  return {
    async sendMail(mail) {
      await transport.sendMail({ ...mail, from: mailFrom });
    },
  };
}
