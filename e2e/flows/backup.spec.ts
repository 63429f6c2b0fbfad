import { readFileSync } from 'node:fs';

import { buildDream, buildMemoryItem } from '@dev/factories';

import { chooseRestoreFile } from '../support/backupSteps';
import { expect, test } from '../support/fixtures';

test('a journal returns after export, deletion and restore, offline', async ({ app, page, t }) => {
  const dream = buildDream({ title: 'Куќата на баба' });
  const memoryItem = buildMemoryItem();
  await app.openSignedInApp({ journal: { dreams: [dream], memoryItems: [memoryItem] } });
  await app.openTab('Settings');
  await page.context().setOffline(true);

  const download = page.waitForEvent('download');
  await app.pressButton('backup.export.action');
  const zipBytes = readFileSync(await (await download).path());

  await app.pressButton('backup.deletion.data.action');
  await app.pressButton('backup.deletion.data.action');
  await app.pressButton('common.close');
  await app.openTab('DreamList');
  await expect(page.getByText(t('dreams.list.empty'))).toBeVisible();

  await app.openTab('Settings');
  await app.pressButton('backup.restore.action');
  await chooseRestoreFile(app, page, zipBytes);
  await page.getByRole('checkbox', { name: memoryItem.text }).click();
  await app.pressButton('backup.preview.confirm');
  await app.pressButton('common.done');

  await app.openTab('DreamList');
  await expect(page.getByText(dream.title)).toBeVisible();
  await app.openTab('Reflection');
  await expect(page.getByText(memoryItem.text)).toBeVisible();
});
