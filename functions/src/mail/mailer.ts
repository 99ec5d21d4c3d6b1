export interface MailContent {
  subject: string;
  html: string;
  text: string;
}

export interface Mailer {
  send(to: string, content: MailContent): Promise<void>;
}

export interface MailServices {
  mailer: Mailer;
  /** Public address of the web app, for links in e-mails. */
  appUrl: string;
}
