export type MarkdownFormat = 'heading' | 'bold' | 'bulletList' | 'numberedList' | 'link';

export interface TextSelection {
  start: number;
  end: number;
}

interface EditorState {
  text: string;
  selection: TextSelection;
}

const LINE_PREFIX_PATTERN = /^(#{1,6}|[-*]|\d+\.) /;

/** Removes the prefix if every selected line has it; otherwise sets it on each. */
function toggleLinePrefix(
  { text, selection }: EditorState,
  getPrefix: (lineIndex: number) => string,
): EditorState {
  const start = text.slice(0, selection.start).lastIndexOf('\n') + 1;
  const end = `${text}\n`.indexOf('\n', selection.end);
  const lines = text.slice(start, end).split('\n');
  const isApplied = lines.every((line, index) => line.startsWith(getPrefix(index)));
  const block = lines
    .map(
      (line, index) => (isApplied ? '' : getPrefix(index)) + line.replace(LINE_PREFIX_PATTERN, ''),
    )
    .join('\n');
  const cursor = start + block.length;
  return {
    text: text.slice(0, start) + block + text.slice(end),
    selection: { start: cursor, end: cursor },
  };
}

/** Markdown ignores a marker beside a space, so spaces at the selection's edges stay outside. */
function splitAtSelection({ text, selection }: EditorState) {
  const selectedText = text.slice(selection.start, selection.end);
  const inner = selectedText.trim();
  const start = selection.end - selectedText.trimStart().length;
  return { before: text.slice(0, start), inner, after: text.slice(start + inner.length) };
}

function joinAroundSelection(before: string, inner: string, after: string): EditorState {
  return {
    text: before + inner + after,
    selection: { start: before.length, end: before.length + inner.length },
  };
}

function toggleBold(state: EditorState): EditorState {
  const { before, inner, after } = splitAtSelection(state);
  if (before.endsWith('**') && after.startsWith('**')) {
    return joinAroundSelection(before.slice(0, -2), inner, after.slice(2));
  }
  return joinAroundSelection(`${before}**`, inner || 'bold text', `**${after}`);
}

/** Selects the address, so that a pasted one replaces it. */
function insertLink(state: EditorState): EditorState {
  const { before, inner, after } = splitAtSelection(state);
  return joinAroundSelection(
    `${before}[${inner || 'link text'}](`,
    'https://example.com',
    `)${after}`,
  );
}

export function applyFormat(state: EditorState, format: MarkdownFormat): EditorState {
  switch (format) {
    case 'heading':
      return toggleLinePrefix(state, () => '## ');
    case 'bulletList':
      return toggleLinePrefix(state, () => '- ');
    case 'numberedList':
      return toggleLinePrefix(state, (lineIndex) => `${lineIndex + 1}. `);
    case 'bold':
      return toggleBold(state);
    case 'link':
      return insertLink(state);
  }
}
