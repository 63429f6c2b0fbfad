import type { PreviewApp } from './PreviewApp';

export async function sendMessage(app: PreviewApp, text: string) {
  await app.enterText('dialogue.composer.label', text);
  await app.pressButton('dialogue.composer.send');
}
