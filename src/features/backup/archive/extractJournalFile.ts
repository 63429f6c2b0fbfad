import { buf as computeCrc32 } from 'crc-32';
import JSZip from 'jszip';

import type { ProgressListener } from '../progress';
import { ArchiveError } from './ArchiveError';
import { MAX_ARCHIVE_BYTES } from './archiveFormat';
import { collectStream } from './collectStream';
import { findEntryHeader } from './findEntryHeader';

declare module 'jszip' {
  // Documented by JSZip, but missing from its type declarations.
  interface JSZipObject {
    internalStream(type: 'uint8array'): JSZipStreamHelper<Uint8Array>;
  }
}

// A desktop repacks an export inside a directory, and some Windows tools write backslashes.
const JOURNAL_PATH_PATTERN = /(^|[/\\])journal\.json$/i;

const ZIP_SIGNATURE = 'PK';

/** Returns the bytes of journal.json. No other entry is inflated, so none can block a restore. */
export async function extractJournalFile(
  zipBytes: Uint8Array,
  onProgress: ProgressListener,
): Promise<Uint8Array[]> {
  const [entry, secondEntry] = (await loadZip(zipBytes)).file(JOURNAL_PATH_PATTERN);
  if (secondEntry) {
    throw new ArchiveError('multipleExports');
  }
  const header = entry && findEntryHeader(zipBytes, JOURNAL_PATH_PATTERN);
  if (!header) {
    throw new ArchiveError('notExport');
  }
  const maxByteCount = header.inflatedByteCount ?? MAX_ARCHIVE_BYTES;
  if (maxByteCount > MAX_ARCHIVE_BYTES) {
    throw new ArchiveError('tooLarge');
  }
  const stream = entry.internalStream('uint8array');
  const chunks = await collectStream(stream, onProgress, maxByteCount).catch(() => null);
  const checksum = chunks?.reduce((seed, chunk) => computeCrc32(chunk, seed), 0);
  if (chunks === null || checksum !== header.checksum) {
    throw new ArchiveError('damaged');
  }
  return chunks;
}

async function loadZip(zipBytes: Uint8Array): Promise<JSZip> {
  if (String.fromCharCode(...zipBytes.subarray(0, ZIP_SIGNATURE.length)) !== ZIP_SIGNATURE) {
    throw new ArchiveError('notZip');
  }
  try {
    return await JSZip.loadAsync(zipBytes);
  } catch (error) {
    // JSZip's errors differ only in their messages.
    const isEncrypted = String(error).includes('Encrypted zip');
    throw new ArchiveError(isEncrypted ? 'passwordProtected' : 'damaged');
  }
}
