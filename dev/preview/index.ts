import { registerApp } from '@/registerApp';

import { createPreviewDependencies, type PreviewDependencies } from './createPreviewDependencies';

declare global {
  /** Lets the browser console and Playwright change the state of the fakes. */
  var previewDependencies: PreviewDependencies;
}

globalThis.previewDependencies = createPreviewDependencies();
registerApp(previewDependencies);
