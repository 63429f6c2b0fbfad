import { buildDream } from '@dev/factories';
import { openSeededDatabase } from '@tests/support/openTestDatabase';

import { identityCodec } from '../fieldCodec';
import { loadTaggedDreams } from '../loadTaggedDreams';

const manyDreams = Array.from({ length: 1000 }, () => buildDream());

it('decodes only the tag columns of the dreams from startDate on', async () => {
  const database = await openSeededDatabase({
    dreams: [
      buildDream({ dreamDate: '2026-03-01', images: ['water'], themes: ['duty'] }),
      buildDream({ dreamDate: '2026-02-28', images: ['train'] }),
    ],
  });
  const decode = jest.fn(identityCodec.decode);
  await database.setCodec({ ...identityCodec, decode });

  await loadTaggedDreams(database, { startDate: '2026-03-01' });

  expect(decode.mock.calls.flat()).toEqual(['["water"]', '["duty"]', '{}']);
});

it('returns each dream once across pages', async () => {
  const dreams = await loadTaggedDreams(await openSeededDatabase({ dreams: manyDreams }));

  expect(dreams.map(({ id }) => id).sort()).toEqual(manyDreams.map(({ id }) => id).sort());
});

it('reports progress between pages', async () => {
  const onProgress = jest.fn();

  await loadTaggedDreams(await openSeededDatabase({ dreams: manyDreams }), { onProgress });

  expect(onProgress.mock.calls.flat()).toEqual([0.25, 0.5, 0.75]);
});

it('stops once aborted', async () => {
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };

  await expect(
    loadTaggedDreams(await openSeededDatabase({ dreams: manyDreams }), options),
  ).rejects.toThrow('aborted');
});

it('gives an unreadable dream no tags', async () => {
  const database = await openSeededDatabase({ dreams: [buildDream({ themes: ['duty'] })] });
  await database.runTransaction(({ connection }) =>
    connection.execAsync("UPDATE dreams SET images = '{'"),
  );

  expect(await loadTaggedDreams(database)).toMatchObject([{ images: [], themes: [] }]);
});
