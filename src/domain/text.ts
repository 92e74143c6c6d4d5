export const DISCIPLINE_NAMES = {
  water_polo: 'Water polo',
  swimming: 'Swimming',
  diving: 'Diving',
} as const;

/** Such as "1 spot" or "3 spots". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Such as "4 marks will send when you reconnect"; undefined if `count` is 0. */
export function formatUnsentNote(count: number, singular: string): string | undefined {
  return count > 0 ? `${formatCount(count, singular)} will send when you reconnect` : undefined;
}

/** 2 is "2nd". */
export function formatOrdinal(rank: number): string {
  const isTeen = rank % 100 >= 11 && rank % 100 <= 13;
  return `${rank}${(!isTeen && ['th', 'st', 'nd', 'rd'][rank % 10]) || 'th'}`;
}

/** Such as "Anika, Rohan and Mia". */
export function formatList(items: string[]): string {
  if (items.length < 2) return items.join('');
  return `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Keeps a date or a time on one line within a sentence. */
export function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', '\u00A0');
}

/** Lets an email that is wider than its line wrap before the @. */
export function allowEmailLineBreak(email: string): string {
  return email.replace('@', '\u200B@');
}

export function getFullName(person: { firstName: string; lastName: string }): string {
  return `${person.firstName} ${person.lastName}`;
}

export function getFirstName(fullName: string): string {
  return fullName.trim().split(/\s+/)[0] ?? '';
}

export function getInitials(fullName: string): string {
  const initials = fullName
    .trim()
    .split(/\s+/)
    .map((word) => [...word][0] ?? '');
  return `${initials[0]}${initials.length > 1 ? initials.at(-1) : ''}`.toUpperCase();
}

/** An Australian E.164 number in its national format; any other number unchanged. */
export function formatPhone(phoneNumber: string): string {
  return phoneNumber
    .replace(/^\+61(4\d\d)(\d{3})(\d{3})$/, '0$1 $2 $3')
    .replace(/^\+61([2378])(\d{4})(\d{4})$/, '(0$1) $2 $3')
    .replace(/^\+61(1[38]00)(\d{3})(\d{3})$/, '$1 $2 $3');
}
