import { nodeCrypto } from '@tests/support/nodeCrypto';

import { createJournalKey } from '../journalKey';
import { hashPassword, verifyPassword } from '../passwordHash';

const PASSWORD = 'contraseña larga';

it.each([
  ['the same password', PASSWORD, true],
  ['the password with a decomposed accent', PASSWORD.normalize('NFD'), true],
  ['another password', 'contrasena larga', false],
])('compares %s with the hash', async (_name, password, expected) => {
  const record = await hashPassword(nodeCrypto, PASSWORD);

  expect(await verifyPassword(nodeCrypto, password, record)).toBe(expected);
});

it('accepts no password while none is stored', async () => {
  expect(await verifyPassword(nodeCrypto, PASSWORD, null)).toBe(false);
});

it('does not store the journal key when the password equals the passphrase', async () => {
  const { rawKey } = await createJournalKey(nodeCrypto, PASSWORD);

  const { hash } = await hashPassword(nodeCrypto, PASSWORD);

  expect(hash).not.toBe(rawKey);
});
