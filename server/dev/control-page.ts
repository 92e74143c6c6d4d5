import { formatDateTime, formatMoney } from '../src/display-format.ts';
import { SECOND_MS } from '../src/time/clock.ts';
import type { FakeMandate, FakePayment } from '../test/fake-payment-gateway/records.ts';
import { SETTLEMENT_DELAY_MS } from './automatic-settlement.ts';
import type { ControlCommand } from './control-commands.ts';
import type { Controls } from './controls.ts';
import { html, renderDocument, type Html } from './html.ts';

const MAX_ROW_COUNT = 20;
const CLOCK_STEP_HOURS = { '+1 hour': 1, '+1 day': 24, '+2 days': 48, '+1 week': 168 };

function renderButton(label: string, command: ControlCommand): Html {
  const inputs = Object.entries(command).map(
    ([name, value]) => html`<input type="hidden" name="${name}" value="${value}" />`,
  );
  return html`<form method="post">${inputs}<button>${label}</button></form>`;
}

function renderRow(title: string, text: string, actions?: Html): Html {
  return html`<li>
    <div>
      <strong>${title}</strong>
      <p>${text}</p>
    </div>
    ${actions}
  </li>`;
}

/** Shows the last MAX_ROW_COUNT of `items`, newest first. */
function renderList<Item>(title: string, items: Item[], renderItem: (item: Item) => Html): Html {
  const rows = items.slice(-MAX_ROW_COUNT).toReversed().map(renderItem);
  return html`<section>
    <h2>${title} <span>${items.length}</span></h2>
    <ul>
      ${rows.length > 0 ? rows : html`<li><p>None since the server started.</p></li>`}
    </ul>
  </section>`;
}

function renderMandate({ providerMethodId: id, fullName, last4, status }: FakeMandate): Html {
  const isUsable = status === 'pending' || status === 'active';
  const actions = html`<span class="pill ${status}">${status}</span>
    ${status === 'pending' && renderButton('Confirm', { command: 'confirm_mandate', id })}
    ${isUsable && renderButton('Fail', { command: 'fail_mandate', id })}`;
  return renderRow(fullName, `Account ending ${last4}`, actions);
}

function renderPayment(payment: FakePayment): Html {
  const { providerPaymentId: id, status, description, failureReason } = payment;
  const isDebit = payment.providerMethodId !== null;
  const failLabel = status === 'paid' ? 'Return late' : 'Fail';
  const actions = html`<span class="pill ${status}">${failureReason ?? status}</span>
    ${status === 'processing' && renderButton('Settle', { command: 'settle_payment', id })}
    ${isDebit && status !== 'failed' && renderButton(failLabel, { command: 'fail_payment', id })}`;
  const title = `${formatMoney(payment.amountCents)} by ${isDebit ? 'direct debit' : 'card'}`;
  return renderRow(title, description, actions);
}

function renderSimulation({ clock, automaticSettlement }: Controls, timeZone: string): Html {
  const clockButtons = Object.entries(CLOCK_STEP_HOURS).map(([label, hours]) =>
    renderButton(label, { command: 'advance_clock', hours }),
  );
  const { isEnabled } = automaticSettlement;
  return html`<section class="wide">
    <ul>
      ${renderRow(
        formatDateTime(clock.getNow(), timeZone),
        `The server's clock in ${timeZone}. Advancing it runs every scan.`,
        html`${clockButtons}`,
      )}
      ${renderRow(
        `Automatic settlement is ${isEnabled ? 'on' : 'off'}`,
        `When on, mandates confirm and debits settle after ${SETTLEMENT_DELAY_MS / SECOND_MS} seconds.`,
        renderButton(isEnabled ? 'Turn off' : 'Turn on', { command: 'toggle_settlement' }),
      )}
    </ul>
  </section>`;
}

export function renderControlPage(controls: Controls, timeZone: string): string {
  const { paymentGateway, mailCatcher, pushGateway } = controls;
  const body = html`<main>
    <header class="wide">
      <h1>Tumbleturn controls</h1>
      <a href="/dev">Refresh</a>
    </header>
    ${renderSimulation(controls, timeZone)}
    ${renderList('Mandates', paymentGateway.mandates, renderMandate)}
    ${renderList('Payments', paymentGateway.payments, renderPayment)}
    ${renderList('Mail', mailCatcher.mails, ({ to, subject, text }) =>
      renderRow(subject, `To ${to}\n${text.trim()}`),
    )}
    ${renderList('Pushes', pushGateway.pushes, ({ title, body }) => renderRow(title, body))}
  </main>`;
  return renderDocument('Tumbleturn controls', '/dev/control-page.css', body);
}
