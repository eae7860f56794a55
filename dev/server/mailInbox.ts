import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import escapeHtml from 'escape-html';
import { Router } from 'express';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { InboxMessage } from '../inboxMessage';

function renderInbox(messages: InboxMessage[]): string {
  const articles = messages.map(
    ({ to, subject, text, link }) =>
      `<h2>${escapeHtml(subject)}</h2><p>To ${escapeHtml(to)}</p><pre style="white-space: pre-wrap">${escapeHtml(text)}</pre><a href="${escapeHtml(link)}">Open the link</a>`,
  );
  return `<!doctype html><title>Hubmile inbox</title><body style="font-family: system-ui"><h1>Inbox</h1>${articles.join('<hr>') || 'No mail.'}`;
}

/** An SMTP server on loopback that keeps its mail in memory, newest first. */
export async function startMailInbox() {
  const messages: InboxMessage[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, finishMessage) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        messages.unshift({
          to: envelope.rcptTo.map(({ address }) => address).join(),
          subject,
          text,
          link: /https?:\S+/.exec(text)?.[0] ?? '',
        });
        finishMessage();
      }, finishMessage);
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  return {
    messages,
    smtpUrl: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    router: Router()
      .get('/dev/inbox', (_request, response) => response.send(renderInbox(messages)))
      .get('/dev/inbox.json', (_request, response) => response.json(messages)),
    close: () => new Promise<void>((resolve) => smtp.close(resolve)),
  };
}
