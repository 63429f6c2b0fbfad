// Storage-level steps for export and restore. They need neither Jest nor a rendered app.

import JSZip from 'jszip';

import { exportJournal } from '@/features/backup/export/exportJournal';
import { createEmptyJournal } from '@/features/backup/journalTables';
import { previewRestore, restoreJournal } from '@/features/backup/restore/restoreJournal';
import { createFormatDate } from '@/i18n/createFormatDate';
import { createTranslate } from '@/i18n/createTranslate';
import type { JournalDatabase } from '@/storage/JournalDatabase';
import type { Locale } from '@/types/api';

export function buildExportOptions(locale: Locale = 'en') {
  return {
    account: {
      id: '5b0e7c1e-52c4-4c0e-9a53-0d1f6f1c9a10',
      email: 'dreamer@example.com',
      birthYear: 1990,
      createdAt: '2026-01-10T08:00:00Z',
      entitlement: 'free' as const,
    },
    localization: { locale, t: createTranslate(locale), formatDate: createFormatDate(locale) },
  };
}

export async function exportZip(database: JournalDatabase) {
  return Buffer.concat((await exportJournal(database, buildExportOptions())).zipChunks);
}

/** Restores `zipBytes` with every memory item selected. */
export async function restoreZip(database: JournalDatabase, zipBytes: Uint8Array) {
  const { exportedJournal } = await previewRestore(database, zipBytes);
  const memoryItemIds = new Set(exportedJournal.memoryItems.map(({ id }) => id));
  return restoreJournal(database, exportedJournal, memoryItemIds);
}

/** The text of a journal.json that is empty apart from `fields`. */
export function buildJournalJson(fields: object = {}) {
  return JSON.stringify({ formatVersion: 1, ...createEmptyJournal(), ...fields });
}

export function buildZip(
  files: Record<string, string | Uint8Array>,
  compression: 'STORE' | 'DEFLATE' = 'STORE',
) {
  const zip = new JSZip();
  Object.entries(files).forEach(([path, content]) => zip.file(path, content));
  return zip.generateAsync({ type: 'nodebuffer', compression });
}

export function buildExportZip(fields: object = {}) {
  return buildZip({ 'journal.json': buildJournalJson(fields) });
}

/** Returns the text of each file in a zip, by its path. */
export async function readZipFiles(zipBytes: Uint8Array): Promise<Record<string, string>> {
  const zip = await JSZip.loadAsync(zipBytes, { checkCRC32: true });
  const entries = zip.file(/./).map(async (file) => [file.name, await file.async('string')]);
  return Object.fromEntries(await Promise.all(entries));
}
