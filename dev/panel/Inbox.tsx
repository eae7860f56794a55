import { useState } from 'react';
import type { InboxMessage } from '../inboxMessage';

export function Inbox({ apiUrl, openLink }: { apiUrl: string; openLink: (url: string) => void }) {
  const [messages, setMessages] = useState<InboxMessage[] | null>(null);

  async function fetchMessages(): Promise<void> {
    setMessages((await (await fetch(`${apiUrl}/dev/inbox.json`)).json()) as InboxMessage[]);
  }

  return (
    <fieldset>
      <legend>Mail</legend>
      <button onClick={() => void fetchMessages()}>Check the inbox</button>
      {messages?.length === 0 && <p>No mail.</p>}
      {messages?.map(({ to, subject, link }) => (
        <button key={link} onClick={() => openLink(link)}>
          <b>{subject}</b> to {to}: open its link in the app
        </button>
      ))}
    </fieldset>
  );
}
