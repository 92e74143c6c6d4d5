/** Equal for names that differ only in case, accents, spaces or punctuation. */
export function toNameKey(name: string): string {
  return name
    .normalize('NFKD')
    .toLowerCase()
    .replaceAll(/[^\p{L}\p{N}]/gu, '');
}
