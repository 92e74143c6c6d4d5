import MarkdownIt from 'markdown-it';

const ALLOWED_LINK_PATTERN = /^(https?:\/\/|mailto:|tel:)/i;
const MAX_EXCERPT_LENGTH = 160;

// Raw HTML is escaped. An inline image would make every reader's phone call a third-party host.
const markdown = new MarkdownIt({ html: false, linkify: true, breaks: true });
markdown.disable(['image', 'table', 'code', 'fence']);
markdown.validateLink = (url) => ALLOWED_LINK_PATTERN.test(url.trim());

function createExcerpt(body: string): string {
  const text = markdown
    .parse(body, {})
    .flatMap((block) => block.children?.map((token) => token.content || getSeparator(token)) ?? ' ')
    .join('')
    .replaceAll(/\s+/g, ' ')
    .trim();
  const characters = [...text];
  if (characters.length <= MAX_EXCERPT_LENGTH) return text;
  return `${characters
    .slice(0, MAX_EXCERPT_LENGTH - 1)
    .join('')
    .trimEnd()}…`;
}

function getSeparator(token: { type: string }): string {
  return token.type === 'softbreak' || token.type === 'hardbreak' ? ' ' : '';
}

/** Renders the Markdown `body` as HTML that is safe to display, and as a plain-text excerpt. */
export function renderBody(body: string) {
  return { bodyHtml: markdown.render(body), excerpt: createExcerpt(body) };
}
