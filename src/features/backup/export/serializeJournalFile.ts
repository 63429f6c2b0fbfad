import { FORMAT_VERSION } from '../archive/archiveFormat';
import { TABLE_NAMES, type Journal } from '../journalTables';

const ROWS_PER_CHUNK = 500;

/** Returns the bytes of journal.json: the fields of `metadata`, then one entity a line. */
export function serializeJournalFile(journal: Journal, metadata: object): Uint8Array {
  // Encoded in chunks, because the whole document as one string would triple the memory needed.
  const encoder = new TextEncoder();
  const chunks = Array.from(generateJsonChunks(journal, metadata), (text) => encoder.encode(text));
  const bytes = new Uint8Array(chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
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
    for (let start = 0; start < journal[table].length; start += ROWS_PER_CHUNK) {
      const rows = journal[table].slice(start, start + ROWS_PER_CHUNK);
      const lines = rows.map((row) => `\n    ${JSON.stringify(row)}`);
      yield (start === 0 ? '' : ',') + lines.join(',');
    }
    yield '\n  ]';
  }
  yield '\n}\n';
}
