import type { Mail, Mailer } from '../../src/gateways/mailer.ts';

export class FakeMailer implements Mailer {
  readonly mails: Mail[] = [];
  isUnavailable = false;

  async send(mail: Mail): Promise<void> {
    if (this.isUnavailable) throw new Error('FakeMailer.isUnavailable is true');
    this.mails.push(mail);
  }

  listMails(recipient: string): Mail[] {
    return this.mails.filter((mail) => mail.to === recipient);
  }
}
