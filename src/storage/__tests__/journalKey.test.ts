import { nodeCrypto } from '@tests/support/nodeCrypto';

import { createJournalKey, deriveJournalKey } from '../journalKey';

const PASSPHRASE = 'sueño profundo';

it('derives a new key with 210,000 iterations', async () => {
  const { record } = await createJournalKey(nodeCrypto, PASSPHRASE);

  expect(record.iterationCount).toBe(210_000);
});

it('salts each key', async () => {
  const first = await createJournalKey(nodeCrypto, PASSPHRASE);
  const second = await createJournalKey(nodeCrypto, PASSPHRASE);

  expect(first.rawKey).not.toBe(second.rawKey);
});

it.each(['Sueño profundo', 'sueno profundo', 'sueño profundo '])(
  'rejects the similar passphrase "%s"',
  async (passphrase) => {
    const { record } = await createJournalKey(nodeCrypto, PASSPHRASE);

    expect(await deriveJournalKey(nodeCrypto, passphrase, record)).toBeNull();
  },
);
