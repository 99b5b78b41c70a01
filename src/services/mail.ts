export interface Message {
  to: string | null;
  subject: string;
  body: string;
}

export interface Mail {
  /** Hands the message to the mail app or, without an address, to the share sheet. */
  compose(message: Message): Promise<void>;
}
