import { escape } from 'es-toolkit';
import { Router } from 'express';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface MailMessage {
  recipients: string[];
  subject: string;
  text: string;
  receivedAt: string;
}

/** An SMTP server that delivers nothing, and routes that show its messages, newest first. */
export function createMailbox(): { smtpServer: SMTPServer; router: Router } {
  const messages: MailMessage[] = [];

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      simpleParser(stream).then((mail) => {
        messages.unshift({
          recipients: session.envelope.rcptTo.map(({ address }) => address.toLowerCase()),
          subject: mail.subject ?? '',
          text: mail.text ?? '',
          receivedAt: new Date().toISOString(),
        });
        callback();
      }, callback);
    },
  });

  const router = Router();
  router.get('/mailbox', (_, response) => {
    response.send(renderPage(messages));
  });
  router.get('/mailbox/messages', (request, response) => {
    const { to } = request.query;
    response.json(
      messages.filter(
        ({ recipients }) => typeof to !== 'string' || recipients.includes(to.toLowerCase()),
      ),
    );
  });

  return { smtpServer, router };
}

function renderPage(messages: MailMessage[]): string {
  const articles = messages.map(
    ({ recipients, subject, text, receivedAt }) => `<article>
      <small>To ${escape(recipients.join(', '))} at ${new Date(receivedAt).toLocaleTimeString()}</small>
      <h2>${escape(subject)}</h2>
      <pre>${escape(text.trim())}</pre>
    </article>`,
  );
  return `<!doctype html>
    <html lang="en">
    <meta http-equiv="refresh" content="5">
    <meta name="viewport" content="width=device-width">
    <title>Cartlight mailbox</title>
    <style>
      body { max-width: 640px; margin: 32px auto; padding: 0 16px; background: #f7f7f3; color: #23261f; font: 15px/1.5 system-ui; }
      article { margin: 12px 0; padding: 16px 20px; border: 1px solid #e3e3dc; border-radius: 16px; background: #fff; }
      h2 { margin: 0 0 8px; font-size: 18px; }
      pre { margin: 0; font: inherit; white-space: pre-wrap; }
    </style>
    <h1>Mailbox</h1>
    ${articles.join('') || '<p>No mail yet. Request a code in the app.</p>'}`;
}
