import { applyFormat, type MarkdownFormat } from './markdown';

/** In `markedText` and the result, « and » mark the selection. */
function formatMarkedText(markedText: string, format: MarkdownFormat): string {
  const state = {
    text: markedText.replace(/[«»]/g, ''),
    selection: { start: markedText.indexOf('«'), end: markedText.indexOf('»') - 1 },
  };
  const { text, selection } = applyFormat(state, format);
  return `${text.slice(0, selection.start)}«${text.slice(selection.start, selection.end)}»${text.slice(selection.end)}`;
}

test.each<[MarkdownFormat, string, string]>([
  ['bold', 'Bring «two» caps', 'Bring **«two»** caps'],
  ['bold', 'Bring« two »caps', 'Bring **«two»** caps'],
  ['bold', 'Bring **«two»** caps', 'Bring «two» caps'],
  ['bold', '«»', '**«bold text»**'],
  ['link', 'See «the form»', 'See [the form](«https://example.com»)'],
  ['heading', 'Intro\nTri«»als\nMore', 'Intro\n## Trials«»\nMore'],
  ['heading', '## Tri«»als', 'Trials«»'],
  ['bulletList', '«Towel\nCap»', '- Towel\n- Cap«»'],
  ['numberedList', '«- Towel\n- Cap»', '1. Towel\n2. Cap«»'],
])('%s turns %j into %j', (format, input, expected) => {
  expect(formatMarkedText(input, format)).toBe(expected);
});
