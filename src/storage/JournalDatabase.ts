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
  private isClosed = false;

  constructor(
    private readonly connection: SqlConnection,
    private codec: FieldCodec,
  ) {}

  /** `operation` must not call back into this object: the mutex is not reentrant. */
  runTransaction<Result>(operation: Operation<Result>): Promise<Result> {
    return this.mutex.runExclusive(() => this.commitOperation(operation));
  }

  /** Runs a transaction that deletes or replaces text, then truncates the WAL, which has a copy. */
  runDeletion(operation: Operation<void>): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await this.commitOperation(operation);
      // A full disk can fail the checkpoint after the commit has succeeded. The next call repeats it.
      await this.truncateWal().catch(() => undefined);
    });
  }

  /** Runs a transaction and, if it commits, switches to `nextCodec` before any other can start. */
  runCodecChange(nextCodec: FieldCodec, operation: Operation<void>): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await this.commitOperation(operation);
      this.codec = nextCodec;
    });
  }

  /**
   * Removes the values that a rekey replaced from the file and its WAL, and returns whether it
   * did. A failure, such as a full disk, leaves the journal usable and `isVacuumPending` set.
   */
  attemptVacuum(): Promise<boolean> {
    return this.mutex.runExclusive(async () => {
      try {
        // The first checkpoint frees the disk space that VACUUM needs.
        await this.truncateWal();
        await this.connection.execAsync('VACUUM');
        await this.truncateWal();
        await this.connection.execAsync('UPDATE user SET isVacuumPending = 0');
        return true;
      } catch {
        return false;
      }
    });
  }

  setCodec(codec: FieldCodec): Promise<void> {
    return this.mutex.runExclusive(() => {
      this.codec = codec;
    });
  }

  /** Idempotent, because erasing a journal closes it before its provider does. */
  closeConnection(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (!this.isClosed) {
        await this.connection.closeAsync();
        this.isClosed = true;
      }
    });
  }

  private truncateWal(): Promise<void> {
    return this.connection.execAsync('PRAGMA wal_checkpoint(TRUNCATE)');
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
