import type { Transaction } from './JournalDatabase';
import type { KeyRecord } from './journalKey';
import type { PasswordRecord } from './passwordHash';
import { updateRow } from './rows';
import { USER_ROW_ID } from './userRepository';

export interface SecuritySettings {
  biometricLock: boolean;
  /** Null while encryption is off. */
  keyRecord: KeyRecord | null;
  /** Null until the account password has been set or confirmed with this journal open. */
  passwordRecord: PasswordRecord | null;
  /** True from the commit of a rekey until the replaced values have left the file. */
  isVacuumPending: boolean;
}

export async function getSecuritySettings({ connection }: Transaction): Promise<SecuritySettings> {
  const flags = await connection.getFirstAsync<{ biometricLock: number; isVacuumPending: number }>(
    'SELECT biometricLock, isVacuumPending FROM user',
    [],
  );
  if (flags === null) {
    throw new Error('The user table has no row.');
  }
  return {
    biometricLock: Boolean(flags.biometricLock),
    isVacuumPending: Boolean(flags.isVacuumPending),
    keyRecord: await connection.getFirstAsync<KeyRecord>(
      `SELECT kdfSalt AS salt, kdfIterations AS iterationCount, keyCheck
       FROM user WHERE keyCheck IS NOT NULL`,
      [],
    ),
    passwordRecord: await connection.getFirstAsync<PasswordRecord>(
      `SELECT passwordSalt AS salt, passwordIterations AS iterationCount, passwordHash AS hash
       FROM user WHERE passwordHash IS NOT NULL`,
      [],
    ),
  };
}

export function setBiometricLock(
  { connection }: Transaction,
  biometricLock: boolean,
): Promise<void> {
  return updateRow(connection, 'user', USER_ROW_ID, { biometricLock });
}

export function savePasswordRecord(
  { connection }: Transaction,
  { salt, iterationCount, hash }: PasswordRecord,
): Promise<void> {
  return updateRow(connection, 'user', USER_ROW_ID, {
    passwordSalt: salt,
    passwordIterations: iterationCount,
    passwordHash: hash,
  });
}

/** Also schedules a vacuum, and turns the lock off if it would be left without a fallback. */
export async function saveKeyRecord(
  { connection }: Transaction,
  record: KeyRecord | null,
): Promise<void> {
  await updateRow(connection, 'user', USER_ROW_ID, {
    kdfSalt: record?.salt ?? null,
    kdfIterations: record?.iterationCount ?? null,
    keyCheck: record?.keyCheck ?? null,
    isVacuumPending: true,
  });
  await connection.execAsync(
    'UPDATE user SET biometricLock = 0 WHERE keyCheck IS NULL AND passwordHash IS NULL',
  );
}
