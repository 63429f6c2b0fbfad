import { listDreams } from '@/storage/dreamRepository';
import type { Dream } from '@/types/entities';
import { buildDream } from '@dev/factories';

import { renderSignedInApp, type SignedInOptions } from '../renderApp';
import { enterText, openTab, pressButton } from './interactions';

type App = Awaited<ReturnType<typeof renderSignedInApp>>;

export const NARRATIVE_LABEL = 'What did you dream?';

/** Part of every interpretation that the fake provider writes. */
export const INTERPRETATION_TEXT = /Nothing in the dream is settled/;

export async function renderDreamList(options?: SignedInOptions) {
  const app = await renderSignedInApp(options);
  await openTab('Dreams');
  return app;
}

export async function renderDreamEditor(options?: SignedInOptions) {
  const app = await renderDreamList(options);
  await pressButton('Record a dream');
  return app;
}

/** Opens a dream built from `overrides`. Dreams in `options.journal` are stored beside it. */
export async function renderDreamDetail(overrides?: Partial<Dream>, options: SignedInOptions = {}) {
  const dream = buildDream(overrides);
  const dreams = [dream, ...(options.journal?.dreams ?? [])];
  const app = await renderDreamList({ ...options, journal: { ...options.journal, dreams } });
  await pressButton(new RegExp(dream.title));
  return { ...app, dream };
}

export async function addAssociation(position: number, image: string, text: string) {
  await pressButton('Add an association');
  await enterText(`Image ${position}`, image);
  await enterText(`What image ${position} brings to mind`, text);
}

export async function listStoredDreams(app: App) {
  const page = await app.runTransaction((transaction) => listDreams(transaction, { cursor: null }));
  return page.items;
}
