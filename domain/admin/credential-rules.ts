export const MIN_PASSWORD_LENGTH = 8;
/** The limit of bcrypt. */
const MAX_PASSWORD_BYTE_COUNT = 72;
const MAX_EMAIL_LENGTH = 254;

export function findPasswordError(password: string): 'passwordTooShort' | 'passwordTooLong' | undefined {
  if ([...password].length < MIN_PASSWORD_LENGTH) return 'passwordTooShort';
  return new TextEncoder().encode(password).length > MAX_PASSWORD_BYTE_COUNT ? 'passwordTooLong' : undefined;
}

/** Catches typing mistakes. The server has the full rule. */
export function isEmailAddress(text: string): boolean {
  return /^[^\s@]+@[^\s@]+$/.test(text.trim()) && text.trim().length <= MAX_EMAIL_LENGTH;
}
