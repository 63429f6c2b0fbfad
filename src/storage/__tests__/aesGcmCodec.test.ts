import fc from 'fast-check';

import { nodeCrypto } from '@tests/support/nodeCrypto';

import { createAesGcmCodec } from '../aesGcmCodec';
import { FieldDecodeError } from '../errors';

function createCodec() {
  return createAesGcmCodec(nodeCrypto, nodeCrypto.createRandomBytes(32));
}

it('decodes any text that it encoded', async () => {
  const codec = await createCodec();

  await fc.assert(
    fc.asyncProperty(fc.string({ unit: 'binary' }), async (text) => {
      expect(await codec.decode(await codec.encode(text))).toBe(text);
    }),
  );
});

it('encodes one text differently each time', async () => {
  const codec = await createCodec();

  expect(await codec.encode('water')).not.toBe(await codec.encode('water'));
});

it('rejects a value encoded under another key', async () => {
  const [codec, otherCodec] = await Promise.all([createCodec(), createCodec()]);

  await expect(codec.decode(await otherCodec.encode('water'))).rejects.toThrow(FieldDecodeError);
});

it.each<[string, (storedValue: string) => string]>([
  ['plaintext', () => 'water'],
  ['an empty value', () => ''],
  ['an unknown version', (value) => value.replace('v1:', 'v2:')],
  ['a changed nonce', (value) => value.replace(/:.{16}/, `:${'A'.repeat(16)}`)],
  ['a truncated ciphertext', (value) => value.slice(0, -8)],
  ['a value shorter than a tag', (value) => value.slice(0, 30)],
])('rejects %s', async (_name, corruptValue) => {
  const codec = await createCodec();

  const storedValue = corruptValue(await codec.encode('Water was rising in the kitchen.'));

  await expect(codec.decode(storedValue)).rejects.toThrow(FieldDecodeError);
});
