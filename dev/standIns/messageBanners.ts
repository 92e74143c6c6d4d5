import { showBanner } from './banner';
import { receivePush, type Push } from './push';

const POLL_INTERVAL_MS = 1000;

interface Messages {
  mails: { to: string; subject: string }[];
  pushes: Push[];
}

/** Shows each mail and push that the development server catches from now on. */
export function startMessageBanners(apiUrl: string): void {
  let seenMessages: Messages | undefined;

  async function showNewMessages() {
    const messages: Messages = await (await fetch(`${apiUrl}/dev/messages`)).json();
    const { mails, pushes } = seenMessages ?? messages;
    seenMessages = messages;
    for (const mail of messages.mails.slice(mails.length)) {
      showBanner('Mail', mail.subject, `to ${mail.to}`);
    }
    messages.pushes.slice(pushes.length).forEach(receivePush);
  }

  // The app reports an unreachable server itself.
  const poll = () => showNewMessages().catch(() => undefined);
  void poll();
  setInterval(poll, POLL_INTERVAL_MS);
}
