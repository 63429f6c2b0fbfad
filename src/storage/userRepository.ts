import type { Transaction } from './JournalDatabase';
import { updateRow, type Row } from './rows';

export const USER_ROW_ID = 1;

/** The settings that belong to one journal, apart from its lock and encryption. */
export interface UserSettings {
  memoryEnabled: boolean;
  /** The name of the model provider that the user agreed to send text to. */
  aiConsentProvider: string | null;
  lastCrisisSignalAt: string | null;
  lastExportedAt: string | null;
  /** Local time as `HH:mm`, or null while the reminder is off. */
  reminderTime: string | null;
}

export async function getUserSettings({ connection }: Transaction): Promise<UserSettings> {
  const row = await connection.getFirstAsync<Row<UserSettings>>(
    `SELECT memoryEnabled, aiConsentProvider, lastCrisisSignalAt, lastExportedAt, reminderTime
     FROM user`,
    [],
  );
  if (row === null) {
    throw new Error('The user table has no row.');
  }
  return { ...row, memoryEnabled: Boolean(row.memoryEnabled) };
}

export function updateUserSettings(
  { connection }: Transaction,
  changes: Partial<UserSettings>,
): Promise<void> {
  return updateRow(connection, 'user', USER_ROW_ID, changes);
}
