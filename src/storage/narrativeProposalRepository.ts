import { decodeOrNull } from './fieldCodec';
import type { Transaction } from './JournalDatabase';
import type { Row } from './rows';

/**
 * A generated narrative that the user has not accepted yet. It is stored because a free account
 * cannot request another for a week, and apart from memory so that no request or export holds it.
 */
export interface NarrativeProposal {
  text: string;
  requestedAt: string;
  /** True if `text` may retell a deleted item. The accepted narrative is then withheld. */
  isWithheld: boolean;
}

/** Also returns null for an unreadable proposal, which the next one replaces. */
export async function getNarrativeProposal({
  connection,
  codec,
}: Transaction): Promise<NarrativeProposal | null> {
  const row = await connection.getFirstAsync<Row<NarrativeProposal>>(
    'SELECT text, requestedAt, isWithheld FROM narrativeProposal',
    [],
  );
  if (row === null) {
    return null;
  }
  const text = await decodeOrNull(codec, row.text);
  return text === null ? null : { ...row, text, isWithheld: Boolean(row.isWithheld) };
}

export async function saveNarrativeProposal(
  { connection, codec }: Transaction,
  { text, requestedAt, isWithheld }: NarrativeProposal,
): Promise<void> {
  await connection.runAsync(
    `INSERT OR REPLACE INTO narrativeProposal (id, text, requestedAt, isWithheld)
     VALUES (1, ?, ?, ?)`,
    [await codec.encode(text), requestedAt, Number(isWithheld)],
  );
}

export function withholdNarrativeProposal({ connection }: Transaction): Promise<void> {
  return connection.execAsync('UPDATE narrativeProposal SET isWithheld = 1');
}

export function deleteNarrativeProposal({ connection }: Transaction): Promise<void> {
  return connection.execAsync('DELETE FROM narrativeProposal');
}
