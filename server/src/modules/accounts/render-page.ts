import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import MarkdownIt from 'markdown-it';
import type { Page } from './page-content.ts';

interface School {
  schoolName: string;
  venueAddress: string;
  contactEmail: string;
  contactPhone: string;
}

const markdownRenderer = new MarkdownIt({ typographer: true });
const { escapeHtml } = markdownRenderer.utils;

const STYLESHEET = `
  body { margin: 0; font: 16px/1.55 Inter, system-ui, sans-serif; color: #334155; }
  header { background: linear-gradient(135deg, #2563eb, #1e3a8a); color: #fff; }
  header div, main { max-width: 40rem; margin: auto; padding: 2rem 1.25rem; }
  header p { margin: 0; font-size: 0.8rem; font-weight: 700; letter-spacing: 0.1em; text-transform: uppercase; }
  main { padding-top: 0.5rem; overflow-wrap: anywhere; }
  h1, h2 { font-weight: 900; letter-spacing: -0.02em; line-height: 1.2; }
  h1 { margin: 0.25rem 0 0; font-size: 2rem; }
  h2 { margin: 2rem 0 0.5rem; font-size: 1.25rem; color: #0f172a; }
  ul, ol { padding-left: 1.25rem; }
  li { margin: 0.5rem 0; }
  a { color: #1d4ed8; font-weight: 700; }
  address { font-style: normal; }`;

function renderLink(url: string, text: string): string {
  return text && `<a href="${escapeHtml(url)}">${escapeHtml(text)}</a>`;
}

function renderContact({ schoolName, venueAddress, contactEmail, contactPhone }: School): string {
  const phoneText = parsePhoneNumberFromString(contactPhone)?.formatNational() ?? contactPhone;
  const lines = [
    escapeHtml(schoolName),
    escapeHtml(venueAddress),
    renderLink(`mailto:${contactEmail}`, contactEmail),
    renderLink(`tel:${contactPhone}`, phoneText),
  ].filter(Boolean);
  return lines.length > 0 ? `<h2>Contact us</h2><address>${lines.join('<br>')}</address>` : '';
}

export function renderPage({ title, markdown }: Page, school: School): string {
  return `<!doctype html>
<html lang="en-AU">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title} – Tumbleturn</title>
<style>${STYLESHEET}</style>
</head>
<body>
<header><div><p>${escapeHtml(school.schoolName || 'Tumbleturn')}</p><h1>${title}</h1></div></header>
<main>${markdownRenderer.render(markdown)}${renderContact(school)}</main>
</body>
</html>`;
}
