import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { Mail } from '../src/gateways/mailer.ts';

/** An SMTP server on loopback that keeps each mail in memory and emits 'mail' for it. */
export class MailCatcher extends EventEmitter<{ mail: [Mail] }> {
  readonly mails: Mail[] = [];

  private readonly smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData: (stream, { envelope }, callback) => {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        for (const { address } of envelope.rcptTo) this.record({ to: address, subject, text });
        callback();
      }, callback);
    },
  });

  /** Returns the value for SMTP_URL. */
  async start(port = 0): Promise<string> {
    const listener = this.smtpServer.listen(port, '127.0.0.1');
    await once(listener, 'listening');
    return `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`;
  }

  stop(): Promise<void> {
    return new Promise((resolve) => this.smtpServer.close(resolve));
  }

  private record(mail: Mail): void {
    this.mails.push(mail);
    this.emit('mail', mail);
  }
}
