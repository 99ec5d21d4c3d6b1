import type { Mailer } from './mailer';

export interface SmtpSettings {
  from: string;
  host: string;
  /** Port 465 uses implicit TLS; any other uses STARTTLS. */
  port: number;
  auth?: { user: string; pass: string };
  requireTLS: boolean;
}

const SMTP_TIMEOUT_MS = 15_000;

export function createSmtpMailer({ from, ...connection }: SmtpSettings): Mailer {
  return {
    async send(to, content): Promise<void> {
      const { createTransport } = await import('nodemailer');
      const transport = createTransport({
        ...connection,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
      });
      await transport.sendMail({ from: { name: 'Entretempo', address: from }, to, ...content });
    },
  };
}
