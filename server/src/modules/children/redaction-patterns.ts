/** A personal detail that a deletion removes from text. */
export interface RedactionPattern {
  /** A case-sensitive PostgreSQL regular expression. */
  source: string;
  /** When the detail was entered. A parent can enter any words, so older text is left alone. */
  since: Date;
}

function escapeText(text: string): string {
  return text.replaceAll(/[\\^$.*+?()[\]{}|]/g, '\\$&');
}

function matchAnyCase(text: string): string {
  return escapeText(text).replaceAll(
    /\p{Cased}/gu,
    (letter) => `[${letter.toLowerCase()}${letter.toUpperCase()}]`,
  );
}

/** Requires the first capital of `word`, as in "d'Arcy", or a capital initial if it has none. */
function matchCapitalisedWord(word: string): string {
  const capitalIndex = Math.max(0, word.search(/\p{Lu}/u));
  const prefix = word.slice(0, capitalIndex);
  const [capital = '', ...letters] = word.slice(capitalIndex);
  return matchAnyCase(prefix) + escapeText(capital.toUpperCase()) + matchAnyCase(letters.join(''));
}

/** The first and the last word need a capital, as in "Anna de Vries" and unlike "The pool". */
function matchProperName(name: string): string {
  const words = name.split(/ +/);
  const wordSources = words.map((word, index) =>
    index === 0 || index === words.length - 1 ? matchCapitalisedWord(word) : matchAnyCase(word),
  );
  return wordSources.join(' +');
}

/** Empty for a single word, such as "Summer" or "Will", which also occurs in unrelated text. */
export function createFullNamePatterns(name: string, since: Date): RedactionPattern[] {
  return name.includes(' ') ? [{ source: matchProperName(name), since }] : [];
}

export function createChildPatterns(child: {
  firstName: string;
  lastName: string;
  nameChangedAt: Date | null;
  createdAt: Date;
}): RedactionPattern[] {
  const since = child.nameChangedAt ?? child.createdAt;
  return createFullNamePatterns(`${child.firstName} ${child.lastName}`, since);
}

/** Only for text that is about the family. */
export function createFirstNamePattern(firstName: string, since: Date): RedactionPattern {
  return { source: matchProperName(firstName), since };
}

export function createEmailPattern(email: string, since: Date): RedactionPattern {
  return { source: matchAnyCase(email), since };
}

/** Matches an E.164 number as people type it, such as 0412 345 678. Empty without a number. */
export function createPhonePatterns(phoneNumber: string, since: Date): RedactionPattern[] {
  if (phoneNumber === '') return [];
  const digits = [...phoneNumber.replace(/^\+(61)?/, '')];
  return [{ source: `(\\+61 ?|\\(?0|\\+)?${digits.join('[ )-]*')}`, since }];
}

/** Matches the sender's name in the last line of a notice. */
export function createSignaturePattern(fullName: string, since: Date): RedactionPattern {
  return { source: `(?<=From )${matchAnyCase(fullName)}(?= to )`, since };
}
