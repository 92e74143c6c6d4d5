import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { createDevelopmentConfig } from '../../dev/config.ts';
import { getDatabaseUrl } from '../../dev/databases.ts';
import { createSmtpMailer } from '../../src/gateways/mailer.ts';
import { createLogger } from '../../src/logger.ts';
import { findFreePort } from '../support/server-process.ts';

const RECIPIENT = 'zofia@example.com';
const REFUSAL = Object.assign(new Error(`<${RECIPIENT}> is unknown`), { responseCode: 550 });

async function startSmtpServer(handlers) {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    ...handlers,
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => new Promise((resolve) => smtpServer.close(resolve)));
  return listener.address().port;
}

/** The log line for the error of a mail sent to `port`. */
async function logFailedMail(port) {
  const config = createDevelopmentConfig({
    DATABASE_URL: getDatabaseUrl('unused'),
    SMTP_URL: `smtp://127.0.0.1:${port}`,
  });
  const lines = [];
  const logger = createLogger('error', { write: (line) => lines.push(line) });
  await createSmtpMailer(config)
    .send({ to: RECIPIENT, subject: 'Pool closed', text: 'Back on Monday.' })
    .catch((err) => logger.error({ err }));
  return lines.join();
}

test.each([
  ['recipient', { onRcptTo: (_address, _session, reply) => reply(REFUSAL) }],
  [
    'message',
    { onData: (stream, _session, reply) => stream.resume().on('end', () => reply(REFUSAL)) },
  ],
])(
  'a refused %s is logged with its reply code and without the address',
  async (_part, handlers) => {
    const line = await logFailedMail(await startSmtpServer(handlers));

    expect(line).toContain('reply code 550');
    expect(line).not.toContain('zofia');
  },
);

test('a connection failure is logged with its cause', async () => {
  expect(await logFailedMail(await findFreePort())).toContain('ECONNREFUSED');
});
