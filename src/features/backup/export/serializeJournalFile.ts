import { FORMAT_VERSION } from '../archive/archiveFormat';
import { TABLE_NAMES, type Journal } from '../journalTables';

/** Returns the bytes of journal.json: the fields of `metadata`, then one entity a line. */
export function serializeJournalFile(journal: Journal, metadata: object): Uint8Array {
  // The first pass only measures, so that the document is never in memory twice.
  const encoder = new TextEncoder();
  let byteCount = 0;
  for (const text of generateJsonChunks(journal, metadata)) {
    byteCount += encoder.encode(text).length;
  }
  const bytes = new Uint8Array(byteCount);
  let offset = 0;
  for (const text of generateJsonChunks(journal, metadata)) {
    const chunk = encoder.encode(text);
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

function* generateJsonChunks(journal: Journal, metadata: object): Generator<string> {
  yield `{\n  "formatVersion": ${FORMAT_VERSION}`;
  for (const [name, value] of Object.entries(metadata)) {
    yield `,\n  "${name}": ${JSON.stringify(value)}`;
  }
  for (const table of TABLE_NAMES) {
    yield `,\n  "${table}": [`;
    for (const [index, row] of journal[table].entries()) {
      yield `${index === 0 ? '' : ','}\n    ${JSON.stringify(row)}`;
    }
    yield '\n  ]';
  }
  yield '\n}\n';
}
