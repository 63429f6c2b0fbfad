type ArchiveErrorCode =
  | 'readFailed'
  | 'tooLarge'
  | 'notZip'
  | 'passwordProtected'
  | 'damaged'
  | 'notExport'
  | 'multipleExports'
  | 'malformedJson'
  | 'newerFormat'
  | 'invalidValue'
  | 'duplicateRow'
  | 'missingParent';

/** Why a file cannot be restored. It holds none of the file's text. */
export class ArchiveError extends Error {
  constructor(
    readonly code: ArchiveErrorCode,
    /** The location of a fault inside journal.json, such as `dreams[3].mood`. */
    readonly path = '',
  ) {
    super(`The archive was rejected with code ${code}${path && ` at ${path}`}.`);
  }
}
