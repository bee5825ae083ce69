import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { Mail } from '../../src/mail/mailer';

export interface LoopbackInbox {
  smtpUrl: string;
  mails: Mail[];
  /** While true, the server refuses every message. */
  isRefusing: boolean;
  listMailsTo(email: string): Mail[];
  close(): Promise<void>;
}

/** Starts an SMTP server on loopback that keeps what it receives. */
export async function startLoopbackInbox(): Promise<LoopbackInbox> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: (_address, _session, callback) => callback(inbox.isRefusing ? new Error('Recipient refused') : null),
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = '', text = '', html }) => {
        for (const { address } of session.envelope.rcptTo)
          inbox.mails.push({ to: address, subject, text, html: html || '' });
        callback();
      }, callback);
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  const inbox: LoopbackInbox = {
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    mails: [],
    isRefusing: false,
    listMailsTo: (email) => inbox.mails.filter((mail) => mail.to === email),
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
  return inbox;
}
