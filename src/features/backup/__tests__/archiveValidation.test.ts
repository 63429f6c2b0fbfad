import { buildAssociationItem, buildDream, buildMessage } from '@dev/factories';
import { buildExportZip, buildJournalJson, buildZip } from '@tests/support/journalArchive';
import { openTestDatabase } from '@tests/support/openTestDatabase';

import { MAX_ARCHIVE_BYTES } from '../archive/archiveFormat';
import { extractJournalFile } from '../archive/extractJournalFile';
import { previewRestore } from '../restore/restoreJournal';

const dream = buildDream({ narrative: 'A lighthouse, и куќа.' });
const journalJson = buildJournalJson({ dreams: [dream] });

async function readDreams(zipBytes: Uint8Array) {
  return (await previewRestore(await openTestDatabase(), zipBytes)).exportedJournal.dreams;
}

function getCentralHeader(zipBytes: Buffer) {
  return zipBytes.subarray(zipBytes.lastIndexOf('PK\x01\x02'));
}

function setInflatedSize(zipBytes: Buffer, byteCount: number) {
  getCentralHeader(zipBytes).writeUInt32LE(byteCount, 24);
}

describe('the zip', () => {
  it.each([
    ['a top directory', { 'Мој дневник/journal.json': journalJson }],
    ['macOS metadata', { 'a/journal.json': journalJson, '__MACOSX/a/._journal.json': 'x' }],
    ['Windows separators', { 'umbral\\journal.json': journalJson }],
    ['a byte order mark', { 'journal.json': `\uFEFF${journalJson}` }],
  ])('is read when repacked with %s', async (_description, files) => {
    expect(await readDreams(await buildZip(files, 'DEFLATE'))).toEqual([dream]);
  });

  it.each(['STORE', 'DEFLATE'] as const)(
    'is read when %s splits characters between chunks',
    async (compression) => {
      const dreams = [buildDream({ narrative: 'ќ🌙a'.repeat(100_000) })];
      const zipBytes = await buildZip(
        { 'journal.json': buildJournalJson({ dreams }) },
        compression,
      );

      expect(await readDreams(zipBytes)).toEqual(dreams);
    },
  );

  it('is read when only a Markdown file is damaged', async () => {
    const zipBytes = await buildZip({ 'journal.json': journalJson, 'dreams/a.md': 'staircase' });
    zipBytes.write('X', zipBytes.indexOf('staircase'));

    expect(await readDreams(zipBytes)).toEqual([dream]);
  });

  it.each(['', '%PDF-1.7', journalJson])(
    'is refused when the file is not a zip (%#)',
    async (text) => {
      await expect(readDreams(Buffer.from(text))).rejects.toMatchObject({ code: 'notZip' });
    },
  );

  it.each([
    ['notExport', { 'photo.jpg': 'x' }],
    ['notExport', { 'Journal.json': '{"entries": []}' }],
    ['multipleExports', { 'a/journal.json': journalJson, 'b/journal.json': journalJson }],
    ['malformedJson', { 'journal.json': journalJson.slice(0, -20) }],
    ['malformedJson', { 'journal.json': Buffer.from(buildJournalJson({ user: 'é' }), 'latin1') }],
    ['newerFormat', { 'journal.json': '{"formatVersion": 2}' }],
  ])('is refused with %s (%#)', async (code, files) => {
    await expect(readDreams(await buildZip(files))).rejects.toMatchObject({ code });
  });

  it('is refused when truncated', async () => {
    const zipBytes = (await buildExportZip()).subarray(0, 100);

    await expect(readDreams(zipBytes)).rejects.toMatchObject({ code: 'damaged' });
  });

  it('is refused when one letter of the journal has changed', async () => {
    const zipBytes = await buildZip({ 'journal.json': journalJson });
    zipBytes.write('n', zipBytes.indexOf('lighthouse'));

    await expect(readDreams(zipBytes)).rejects.toMatchObject({ code: 'damaged' });
  });

  it('is refused when its encryption flag is set', async () => {
    const zipBytes = await buildExportZip();
    getCentralHeader(zipBytes).writeUInt16LE(1, 8);

    await expect(readDreams(zipBytes)).rejects.toMatchObject({ code: 'passwordProtected' });
  });

  it.each([
    ['tooLarge', MAX_ARCHIVE_BYTES + 1],
    ['damaged', 1000],
  ])('is refused with %s before any progress if it declares %i bytes', async (code, byteCount) => {
    const zipBytes = await buildZip({ 'journal.json': ' '.repeat(100_000) }, 'DEFLATE');
    setInflatedSize(zipBytes, byteCount);
    const onProgress = jest.fn();

    await expect(extractJournalFile(zipBytes, onProgress)).rejects.toMatchObject({ code });

    expect(onProgress).not.toHaveBeenCalled();
  });
});

describe('journal.json', () => {
  it.each([
    ['invalidValue', 'formatVersion', { formatVersion: '1' }],
    ['invalidValue', 'dreams', { dreams: undefined }],
    ['invalidValue', 'dreams[0]', { dreams: [null] }],
    ['invalidValue', 'dreams[1].mood', { dreams: [dream, buildDream({ mood: 6 })] }],
    ['invalidValue', 'dreams[0].dreamDate', { dreams: [{ ...dream, dreamDate: '2026-02-30' }] }],
    ['invalidValue', 'dreams[0].createdAt', { dreams: [{ ...dream, createdAt: '01/02/2026' }] }],
    ['invalidValue', 'dreams[0].associations', { dreams: [{ ...dream, associations: { a: 1 } }] }],
    ['duplicateRow', 'dreams[1]', { dreams: [dream, dream] }],
    ['missingParent', 'messages[0]', { messages: [buildMessage({ conversationId: 'absent' })] }],
    [
      'missingParent',
      'associationItems[0]',
      { associationItems: [buildAssociationItem({ sessionId: 'absent' })] },
    ],
  ])('is refused with %s at %s', async (code, path, fields) => {
    await expect(readDreams(await buildExportZip(fields))).rejects.toMatchObject({ code, path });
  });

  it.each(['2026-03-15T11:30:00+02:00', '2026-03-15 09:30:00Z'])(
    'has %s normalized',
    async (createdAt) => {
      const dreams = [{ ...dream, createdAt }];

      expect(await readDreams(await buildExportZip({ dreams }))).toMatchObject([
        { createdAt: '2026-03-15T09:30:00.000Z' },
      ]);
    },
  );
});
