import Database from 'better-sqlite3';

import type { SqlConnection } from '@/types/database';

/** Opens a real SQLite file behind the interface that the app uses on the phone. */
export async function openNodeDatabase(filePath: string): Promise<SqlConnection> {
  const database = await callSqlite(() => new Database(filePath));
  return {
    execAsync: (sql) => callSqlite(() => void database.exec(sql)),
    runAsync: (sql, parameters) => callSqlite(() => database.prepare(sql).run(...parameters)),
    getFirstAsync: <Row>(sql: string, parameters: unknown[]) =>
      callSqlite(() => database.prepare<unknown[], Row>(sql).get(...parameters) ?? null),
    getAllAsync: <Row>(sql: string, parameters: unknown[]) =>
      callSqlite(() => database.prepare<unknown[], Row>(sql).all(...parameters)),
    closeAsync: () => callSqlite(() => void database.close()),
  };
}

// better-sqlite3's error class belongs to the first test file that loaded the addon, so in later
// files `rejects.toThrow()` would not recognize it as an Error.
async function callSqlite<Result>(operation: () => Result): Promise<Result> {
  try {
    return operation();
  } catch (error) {
    throw new Error((error as Error).message);
  }
}
