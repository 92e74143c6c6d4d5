import { formatDate } from '../../../domain/dates';
import { describeQuantity } from '../../../domain/invoices';
import { formatMoney } from '../../../domain/money';
import { joinDetails } from '../../../domain/text';
import type { Schema } from '../../../services/api/types';
import { colors, tones } from '../../../theme/tokens';

type Invoice = Schema<'InvoiceDetail'>;

const STYLE_SHEET = `
  body { margin: 40px; color: ${colors.ink}; font: 14px/1.5 -apple-system, Roboto, Arial, sans-serif; }
  header { border-bottom: 4px solid ${colors.accent}; padding-bottom: 16px; }
  h1 { margin: 0; color: ${tones.brand.text}; font-size: 28px; }
  h2 { margin: 24px 0 0; font-size: 20px; }
  p { margin: 2px 0; color: ${colors.body}; }
  table { width: 100%; margin: 16px 0 24px; border-collapse: collapse; }
  th, td { padding: 9px 0; border-bottom: 1px solid ${colors.line}; text-align: left; vertical-align: top; }
  th { color: ${colors.secondary}; font-weight: 500; }
  td:last-child { padding-left: 24px; text-align: right; }
  tr.total > * { color: ${colors.ink}; font-size: 18px; font-weight: 800; }`;

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function renderParagraph(text: string): string {
  return text ? `<p>${escapeHtml(text)}</p>` : '';
}

function renderRow(label: string, value: string, className = ''): string {
  return `<tr class="${className}"><th>${escapeHtml(label)}</th><td>${escapeHtml(value)}</td></tr>`;
}

function renderFacts({ number, paidAt, createdAt, buyerName, paymentMethod }: Invoice): string {
  return [
    renderRow('Invoice number', String(number)),
    renderRow('Date paid', formatDate(paidAt ?? createdAt, 'withYear')),
    buyerName ? renderRow('Paid by', buyerName) : '',
    renderRow('Method', paymentMethod === 'card' ? 'Card' : 'Direct debit'),
  ].join('');
}

function renderItem(invoice: Invoice): string {
  const details = [
    joinDetails(invoice.childName, invoice.periodName),
    describeQuantity(invoice),
    invoice.chargedDates.map((date) => formatDate(date)).join(', '),
  ];
  return `<tr>
    <td><strong>${escapeHtml(invoice.title)}</strong>${details.map(renderParagraph).join('')}</td>
    <td>${formatMoney(invoice.amountCents)}</td>
  </tr>`;
}

function renderTotals({ amountCents, gstCents, refundedCents }: Invoice): string {
  const rows = [
    renderRow(gstCents > 0 ? 'GST included' : 'GST (GST-free supply)', formatMoney(gstCents)),
    renderRow('Total paid', formatMoney(amountCents), 'total'),
  ];
  if (refundedCents > 0) {
    rows.push(
      renderRow('Refunded', formatMoney(-refundedCents)),
      renderRow('Paid after refunds', formatMoney(amountCents - refundedCents), 'total'),
    );
  }
  return rows.join('');
}

/** The page that the phone prints to a PDF. All text that a user typed is escaped. */
export function createReceiptHtml(invoice: Invoice): string {
  const abn = invoice.sellerAbn.replace(/^(\d{2})(\d{3})(\d{3})(\d{3})$/, '$1 $2 $3 $4');
  return `<!doctype html>
<html lang="en-AU">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Receipt ${invoice.number}</title>
    <style>${STYLE_SHEET}</style>
  </head>
  <body>
    <header><h1>${escapeHtml(invoice.sellerName)}</h1>${renderParagraph(abn && `ABN ${abn}`)}</header>
    <h2>${invoice.gstCents > 0 ? 'Tax invoice and receipt' : 'Receipt'}</h2>
    <table>${renderFacts(invoice)}</table>
    <table>${renderItem(invoice)}${renderTotals(invoice)}</table>
    <p>Amounts are in Australian dollars. Thank you.</p>
  </body>
</html>`;
}
