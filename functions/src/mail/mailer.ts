export type Mail = { to: string; subject: string; text: string; html: string };

export type Mailer = {
  /** Resolves when the mail server has accepted `mail`, and rejects when it refuses or times out. */
  sendMail(mail: Mail): Promise<void>;
};
