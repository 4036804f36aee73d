import { appendFile } from "node:fs/promises";
import path from "node:path";
import { createTransport } from "nodemailer";
import type { Settings } from "./settings";

export interface Mailer {
  delivery: "email" | "terminal";
  send(mail: { to: string; subject: string; text: string }): Promise<unknown>;
}

const TIMEOUT_MS = 8000;

export function createMailer({ SMTP_URL, MAIL_FROM, DATA_DIR, LOG_LEVEL }: Settings): Mailer {
  if (SMTP_URL) {
    const transport = createTransport({
      url: SMTP_URL,
      connectionTimeout: TIMEOUT_MS,
      greetingTimeout: TIMEOUT_MS,
      socketTimeout: TIMEOUT_MS,
    });
    return { delivery: "email", send: (mail) => transport.sendMail({ from: MAIL_FROM, ...mail }) };
  }
  return {
    delivery: "terminal",
    send(mail) {
      if (LOG_LEVEL !== "silent") console.log(`\nMail to ${mail.to}: ${mail.text}\n`);
      return appendFile(path.join(DATA_DIR, "outbox.jsonl"), `${JSON.stringify(mail)}\n`, {
        mode: 0o600,
      });
    },
  };
}
