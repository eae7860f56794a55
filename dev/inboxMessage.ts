export interface InboxMessage {
  to: string;
  subject: string;
  text: string;
  /** The first link in `text`. */
  link: string;
}
