import {once} from 'node:events';
import {createServer} from 'node:http';

import escapeHtml from 'escape-html';
import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';

import {sendHtmlPage} from '../html-page';
import {findFreePort, LOOPBACK_ADDRESS, startListening} from './ports';

export interface MailMessage {
  from: string;
  recipients: string[];
  subject: string;
  text: string;
  receivedAt: string;
}

export interface MailInbox {
  url: string;
  smtpUrl: string;
  stop(): Promise<void>;
}

const MESSAGES_PATH = '/messages';

function renderMessage({
  from,
  recipients,
  subject,
  text,
  receivedAt,
}: MailMessage): string {
  return `<article>
    <h2>${escapeHtml(subject)}</h2>
    <small>${escapeHtml(`${from} to ${recipients.join(', ')}, ${receivedAt}`)}</small>
    <pre>${escapeHtml(text)}</pre>
  </article>`;
}

function createSmtpServer(
  onMessage: (message: MailMessage) => void,
): SMTPServer {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData(stream, {envelope}, callback) {
      simpleParser(stream).then(({from, subject = '', text = ''}) => {
        onMessage({
          from: from?.text ?? '',
          recipients: envelope.rcptTo.map(({address}) => address),
          subject,
          text,
          receivedAt: new Date().toISOString(),
        });
        callback();
      }, callback);
    },
  });
  // Without a listener, the connection reset of a killed server would end this process.
  return smtpServer.on('error', error =>
    console.warn(`Mail inbox: ${error.message}`),
  );
}

/** Receives mail over SMTP and serves it, newest first, as a page and as JSON. Relays nothing. */
export async function startMailInbox(httpPort: number): Promise<MailInbox> {
  const messages: MailMessage[] = [];
  const smtpPort = await findFreePort();
  const smtpServer = createSmtpServer(message => messages.unshift(message));
  await once(smtpServer.listen(smtpPort, LOOPBACK_ADDRESS), 'listening');

  const httpServer = createServer((request, response) => {
    if (request.url === MESSAGES_PATH) {
      response.setHeader('Content-Type', 'application/json');
      response.end(JSON.stringify(messages));
    } else {
      response.setHeader('Refresh', '5');
      sendHtmlPage(
        response,
        'Mail inbox',
        messages.map(renderMessage).join('') ||
          '<p>No mail yet. Rejecting a record or changing its species sends one.</p>',
      );
    }
  });
  const stopHttpServer = await startListening(httpServer, httpPort);

  return {
    url: `http://localhost:${httpPort}`,
    smtpUrl: `smtp://${LOOPBACK_ADDRESS}:${smtpPort}`,
    async stop() {
      await stopHttpServer();
      await new Promise<void>(resolve => smtpServer.close(resolve));
    },
  };
}

export async function fetchMail(
  inboxUrl: string,
  recipient: string,
): Promise<MailMessage[]> {
  const messages: MailMessage[] = await (
    await fetch(inboxUrl + MESSAGES_PATH)
  ).json();
  return messages.filter(message => message.recipients.includes(recipient));
}
