import { identityCodec } from '../fieldCodec';

const TEXT = 'before\0after\0';

it('stores no null character', async () => {
  expect(await identityCodec.encode(TEXT)).not.toContain('\0');
});

it('returns a text with null characters unchanged', async () => {
  expect(await identityCodec.decode(await identityCodec.encode(TEXT))).toBe(TEXT);
});
