import { createTransport } from "nodemailer";
import { afterAll, expect, it } from "vitest";
import { startSmtpInbox } from "../../../test/support/smtpInbox";
import { getTransportUrl } from "./mailer";

const inbox = await startSmtpInbox();
afterAll(inbox.stopInbox);

it.each(["", "?ignoreTLS=true&requireTLS=false&opportunisticTLS=true"])(
  "the options for smtp://mail.example.com%s reject a server without STARTTLS",
  async query => {
    const { search } = new URL(getTransportUrl(`smtp://mail.example.com${query}`));

    const delivery = createTransport(inbox.url + search).sendMail({ from: "a@example.com", to: "b@example.com" });

    await expect(delivery).rejects.toMatchObject({ code: "ETLS" });
  },
);
