/** A null bound is open. Such as "Ages 8–10" or "Ages 12 and up". */
export function formatAgeRange({ minAge, maxAge }: Record<'minAge' | 'maxAge', number | null>) {
  if (minAge === null) return maxAge === null ? 'All ages' : `Up to age ${maxAge}`;
  if (maxAge === null) return `Ages ${minAge} and up`;
  return minAge === maxAge ? `Age ${minAge}` : `Ages ${minAge}–${maxAge}`;
}
