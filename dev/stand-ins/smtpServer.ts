import { simpleParser, type ParsedMail } from 'mailparser';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMail extends ParsedMail {
  recipient: string;
}

export interface LocalSmtpServer {
  url: string;
  stop: () => Promise<void>;
}

/** Starts a real SMTP server on loopback that passes each mail to `onMail`. */
export async function startSmtpServer(
  onMail: (mail: ReceivedMail) => void,
  port = 0,
): Promise<LocalSmtpServer> {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData(stream, session, done) {
      simpleParser(stream).then(mail => {
        session.envelope.rcptTo.forEach(({ address }) => onMail({ ...mail, recipient: address }));
        done();
      }, done);
    },
  });
  // A client that is killed mid-connection raises an error event.
  server.on('error', () => {});
  await once(server.listen(port, '127.0.0.1'), 'listening');

  return {
    url: `smtp://127.0.0.1:${(server.server.address() as AddressInfo).port}`,
    stop: () => new Promise(resolve => server.close(() => resolve())),
  };
}
