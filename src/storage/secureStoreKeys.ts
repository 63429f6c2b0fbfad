export const SESSION_TOKEN_KEY = 'sessionToken';

/** Names the copy of a journal's key check. */
export function getKeyCheckName(journalId: string): string {
  return `keyCheck.${journalId}`;
}

/** Names a journal's encryption key, which is stored only behind biometrics. */
export function getJournalKeyName(journalId: string): string {
  return `journalKey.${journalId}`;
}

export function getFailedAttemptsName(journalId: string): string {
  return `failedAttempts.${journalId}`;
}
