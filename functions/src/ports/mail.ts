export type MailAttachment = { name: string; mime: string; bytes: Uint8Array };

export type OutgoingMail = {
  to: string;
  subject: string;
  text: string;
  senderName: string;
  replyTo?: string;
  attachments?: MailAttachment[];
};

export type Mailer = {
  /** Rejects with a `Refusal` where the mail certainly did not leave. After any other error, it may have. */
  send(mail: OutgoingMail): Promise<void>;
};

export type MailPorts = {
  mailer?: Mailer;
  /** Lets every studio mail its clients, without the operator allowing each. */
  allStudiosMayMail?: boolean;
};
