import { Mutex } from 'async-mutex';

import type { FieldCodec, SqlConnection } from '@/types/database';

/** What a repository function receives. It is valid only inside `runTransaction`. */
export interface Transaction {
  connection: SqlConnection;
  codec: FieldCodec;
}

type Operation<Result> = (transaction: Transaction) => Promise<Result>;

/**
 * Owns one journal's connection and current codec. The mutex serializes all access, because
 * expo-sqlite lets any statement on a connection join an open transaction.
 */
export class JournalDatabase {
  private readonly mutex = new Mutex();

  constructor(
    private readonly connection: SqlConnection,
    private codec: FieldCodec,
  ) {}

  /** `operation` must not call back into this object: the mutex is not reentrant. */
  runTransaction<Result>(operation: Operation<Result>): Promise<Result> {
    return this.mutex.runExclusive(() => this.commitOperation(operation));
  }

  /** Runs a transaction that deletes text, then truncates the WAL, which still holds a copy. */
  runDeletion(operation: Operation<void>): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await this.commitOperation(operation);
      await this.connection.execAsync('PRAGMA wal_checkpoint(TRUNCATE)');
    });
  }

  setCodec(codec: FieldCodec): Promise<void> {
    return this.mutex.runExclusive(() => {
      this.codec = codec;
    });
  }

  closeConnection(): Promise<void> {
    return this.mutex.runExclusive(() => this.connection.closeAsync());
  }

  private async commitOperation<Result>(operation: Operation<Result>): Promise<Result> {
    await this.connection.execAsync('BEGIN');
    try {
      const result = await operation({ connection: this.connection, codec: this.codec });
      await this.connection.execAsync('COMMIT');
      return result;
    } catch (error) {
      // After SQLITE_FULL or an I/O error SQLite has already rolled back, and ROLLBACK fails.
      await this.connection.execAsync('ROLLBACK').catch(() => undefined);
      throw error;
    }
  }
}
