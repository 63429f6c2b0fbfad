import type { Page } from '@playwright/test';

import type { PreviewApp } from './PreviewApp';

export async function chooseRestoreFile(app: PreviewApp, page: Page, buffer: Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await app.pressButton('backup.restore.chooseFile');
  await (await fileChooser).setFiles({ name: 'umbral.zip', mimeType: 'application/zip', buffer });
}
