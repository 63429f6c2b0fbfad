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
