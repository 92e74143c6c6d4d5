import { hash, verify } from '@node-rs/argon2';

/** The library's defaults are argon2id with 19 MiB, 2 iterations and 1 lane. */
export function hashPassword(password: string): Promise<string> {
  return hash(normalizePassword(password));
}

/** With no `passwordHash`, hashes anyway, so that the duration does not reveal an unknown email. */
export async function verifyPassword(
  passwordHash: string | null | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, normalizePassword(password));
  await hashPassword(password);
  return false;
}

/** Keyboards encode one accented character in different ways. */
function normalizePassword(password: string): string {
  return password.normalize('NFKC');
}
