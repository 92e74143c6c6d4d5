// PostgreSQL regular expressions for the personal data that a deletion removes from text.

export function escapePattern(text: string): string {
  return text.replaceAll(/[\\^$.*+?()[\]{}|]/g, '\\$&');
}

/** A single word, such as "Anika" or "Mum", identifies nobody and also occurs in others' text. */
export function createNamePatterns(names: string[]): string[] {
  return names.filter((name) => name.includes(' ')).map(escapePattern);
}

/** Each matches an E.164 number as people type it, such as 0412 345 678. */
export function createPhonePatterns(phoneNumbers: string[]): string[] {
  return phoneNumbers.filter(Boolean).map((phoneNumber) => {
    const digits = [...phoneNumber.replace(/^\+(61)?/, '')];
    return `(\\+61 ?|\\(?0|\\+)?${digits.join('[ )-]*')}`;
  });
}
