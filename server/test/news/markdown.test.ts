import { expect, test } from 'vitest';
import { renderBody } from '../../src/modules/news/markdown.ts';

test('headings, bold text and links become HTML', () => {
  const { bodyHtml } = renderBody('## Trials\n**Bring** [the form](https://example.com/form)');

  expect(bodyHtml).toBe(
    '<h2>Trials</h2>\n<p><strong>Bring</strong> <a href="https://example.com/form">the form</a></p>\n',
  );
});

test('a script element is escaped', () => {
  expect(renderBody('<script>alert(1)</script>').bodyHtml).toBe(
    '<p>&lt;script&gt;alert(1)&lt;/script&gt;</p>\n',
  );
});

test.each([
  'javascript:alert(1)',
  'JaVaScRiPt:alert(1)',
  'data:text/html,hi',
  'tumbleturn://x',
  '/me',
])('a link to %s stays text', (url) => {
  expect(renderBody(`[tap](${url})`).bodyHtml).toBe(`<p>[tap](${url})</p>\n`);
});

test('an inline image is not embedded', () => {
  expect(renderBody('![pool](https://example.com/pool.png)').bodyHtml).not.toContain('<img');
});

test('the excerpt is the text without its formatting', () => {
  expect(renderBody('## Trials\nFish & **chips**\nat six\n- towel').excerpt).toBe(
    'Trials Fish & chips at six towel',
  );
});

test('a long excerpt is cut between characters', () => {
  expect(renderBody('🏊'.repeat(200)).excerpt).toBe(`${'🏊'.repeat(159)}…`);
});
