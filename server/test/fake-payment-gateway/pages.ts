import { html, renderDocument, type Html } from '../../dev/html.ts';
import { formatMoney } from '../../src/display-format.ts';
import type { FormErrors, FormValues } from './form-validation.ts';
import type { CheckoutSession, MandateSession } from './records.ts';
import { TEST_ACCOUNTS, TEST_CARDS } from './test-accounts.ts';

const LOCK_ICON = html`<svg viewBox="0 0 24 24" aria-hidden="true">
  <rect x="5" y="11" width="14" height="10" rx="2" />
  <path d="M8 11V7a4 4 0 0 1 8 0v4" />
</svg>`;

function renderPage(title: string, content: Html): string {
  const body = html`<main>
      <header>${LOCK_ICON} Secure payment form <span class="pill">Test mode</span></header>
      <h1>${title}</h1>
      ${content}
    </main>
    <script src="/fill-form.js"></script>`;
  return renderDocument(title, '/hosted-form.css', body);
}

function createFieldRenderer(values: FormValues, errors: FormErrors) {
  return (name: string, label: string, placeholder: string, inputMode = 'numeric') =>
    html`<div class="field">
      <label for="${name}">${label}</label>
      <input
        id="${name}"
        name="${name}"
        value="${values[name]}"
        placeholder="${placeholder}"
        inputmode="${inputMode}"
        autocomplete="off"
        aria-invalid="${String(name in errors)}"
        aria-describedby="${name}-error"
      />
      <p class="error" id="${name}-error">${errors[name]}</p>
    </div>`;
}

/** `presets` maps a button's label to the input values that it fills in. */
function renderPresets(title: string, presets: Record<string, object>): Html {
  const buttons = Object.entries(presets).map(
    ([label, values]) =>
      html`<button type="button" data-values="${JSON.stringify(values)}">${label}</button>`,
  );
  return html`<aside>
    <p>${title}</p>
    ${buttons}
  </aside>`;
}

function renderActions(submitLabel: string): Html {
  return html`<button class="primary">${submitLabel}</button>
    <button class="secondary" name="action" value="cancel">Cancel</button>`;
}

function renderAgreement(sellerName: string): Html {
  return html`<details>
    <summary>Direct Debit Request Service Agreement</summary>
    <ul>
      <li>
        You authorise ${sellerName} to debit this account through the Bulk Electronic Clearing
        System (BECS) for the fees that you confirm in the app.
      </li>
      <li>Each debit is taken on its invoice's due date and settles in 2 to 4 business days.</li>
      <li>Keep enough money in the account. Your bank may charge a fee for a returned debit.</li>
      <li>You can stop the direct debit at any time, in the app or through your bank.</li>
      <li>To query a debit, contact ${sellerName} or your bank.</li>
      <li>You get 14 days' notice of any change to this agreement.</li>
    </ul>
  </details>`;
}

export function renderMandatePage(session: MandateSession, values: FormValues, errors: FormErrors) {
  const renderField = createFieldRenderer({ accountName: session.fullName, ...values }, errors);
  const sellerName = session.sellerName || 'the school';
  return renderPage(
    'Set up direct debit',
    html`<p class="lead">Your bank details stay with us. Only the last four digits are shared.</p>
      <form method="post">
        ${renderPresets('Fill in a test account', {
          Pays: TEST_ACCOUNTS.paying,
          'No funds': TEST_ACCOUNTS.insufficientFunds,
          Closed: TEST_ACCOUNTS.closed,
        })}
        ${renderField('accountName', 'Account name', 'Name on the account', 'text')}
        <div class="columns">
          ${renderField('bsb', 'BSB', '6 digits')}
          ${renderField('accountNumber', 'Account number', 'Up to 9 digits')}
        </div>
        ${renderAgreement(sellerName)}
        <label class="consent">
          <input type="checkbox" name="agreement" ${values.agreement && 'checked'} />
          I accept the agreement and authorise ${sellerName} to debit this account.
        </label>
        <p class="error">${errors.agreement}</p>
        ${renderActions('Authorise direct debit')}
      </form>`,
  );
}

export function renderCheckoutPage(
  session: CheckoutSession,
  values: FormValues,
  errors: FormErrors,
) {
  const renderField = createFieldRenderer(values, errors);
  const amount = formatMoney(session.amountCents);
  const cardDetails = { expiry: '12/34', securityCode: '123' };
  return renderPage(
    'Pay by card',
    html`<section class="total">${session.description} <strong>${amount}</strong></section>
      <form method="post">
        ${renderPresets('Fill in a test card', {
          Pays: { ...cardDetails, cardNumber: TEST_CARDS.paying },
          Declined: { ...cardDetails, cardNumber: TEST_CARDS.declined },
        })}
        ${renderField('cardNumber', 'Card number', '16 digits')}
        <div class="columns">
          ${renderField('expiry', 'Expiry', 'MM/YY')}
          ${renderField('securityCode', 'Security code', '3 or 4 digits')}
        </div>
        ${renderActions(`Pay ${amount}`)}
      </form>`,
  );
}

export function renderExpiredPage(): string {
  const content = html`<p class="lead">Close this page and start again from the app.</p>`;
  return renderPage('This form has expired', content);
}
