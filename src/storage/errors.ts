/** Thrown by a codec for a stored value that fails authentication or is malformed. */
export class FieldDecodeError extends Error {
  constructor() {
    super('The stored value could not be decoded.');
  }
}

export class JournalLockedError extends Error {
  constructor() {
    super('The journal is encrypted and no codec has been set.');
  }
}

export class NewerSchemaError extends Error {
  constructor(userVersion: number, supportedVersion: number) {
    super(`user_version ${userVersion} is newer than the supported version ${supportedVersion}.`);
  }
}

// expo-sqlite gives every SQLite error the same code, so only the message tells them apart.

export function isDiskFullError(error: unknown): boolean {
  return String(error).includes('database or disk is full');
}

export function isDamagedFileError(error: unknown): boolean {
  return /file is not a database|disk image is malformed|malformed database schema/.test(
    String(error),
  );
}
