import { registerApp } from '@/registerApp';

import { createPreviewDependencies, type PreviewDependencies } from './createPreviewDependencies';
import { addSampleJournal } from '../sampleJournal/addSampleJournal';

declare global {
  /** Lets the browser console and Playwright change the state of the fakes. */
  var previewDependencies: PreviewDependencies;
}

// A multiline input grows with its text on a phone, but a textarea does not by default.
document.head.insertAdjacentHTML('beforeend', '<style>textarea { field-sizing: content }</style>');

globalThis.previewDependencies = createPreviewDependencies();
registerApp(addSampleJournal(previewDependencies));
