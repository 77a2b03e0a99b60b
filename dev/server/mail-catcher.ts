import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

import PostalMime, { type Email } from 'postal-mime';
import { SMTPServer } from 'smtp-server';

import type { Environment } from './server-process';

export type MailCatcher = {
  /** The settings that make a Tagstead server deliver to this catcher. */
  environment: Environment;
  stop(): Promise<void>;
};

export function printMail({ to = [], subject, text }: Email): void {
  console.log(`\nMail to ${to.map(({ address }) => address).join(', ')}: ${subject}\n\n${text}`);
}

/** Accepts mail on a free loopback port, hands it to `onMail` and relays nothing. */
export async function startMailCatcher(onMail: (mail: Email) => void): Promise<MailCatcher> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, _session, callback) {
      buffer(stream)
        .then((bytes) => PostalMime.parse(bytes))
        .then(onMail)
        .then(() => callback(), callback);
    },
  });
  // A server that is killed while it sends resets its connection.
  smtpServer.on('error', (error) => console.warn(`The mail catcher lost a connection: ${error.message}`));
  // Without `unref`, a server that fails to start would leave the script running.
  const listener = smtpServer.listen(0, '127.0.0.1').unref();
  await once(listener, 'listening');

  return {
    environment: {
      SMTP_HOST: '127.0.0.1',
      SMTP_PORT: String((listener.address() as AddressInfo).port),
      SMTP_TLS: 'none',
      SMTP_USERNAME: '',
      SMTP_FROM: 'Tagstead <tagstead@example.org>',
    },
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
