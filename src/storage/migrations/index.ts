import { createJournal } from './001_createJournal';

/** The script at index `n` upgrades a database from `user_version` n to n + 1. Append only. */
export const MIGRATIONS: readonly string[] = [createJournal];
