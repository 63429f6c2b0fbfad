export const FORMAT_VERSION = 1;

export const JOURNAL_FILE_NAME = 'journal.json';

/** The limit for a zip that is restored, and for its journal.json once inflated. */
export const MAX_ARCHIVE_MEGABYTES = 200;
export const MAX_ARCHIVE_BYTES = MAX_ARCHIVE_MEGABYTES * 1_000_000;
