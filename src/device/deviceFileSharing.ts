import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { FileSharing } from '@/types/fileSharing';

import { loadShareSheetModule } from '../../modules/share-sheet';

// An Android app can go on reading a shared file after the share sheet has closed.
const TEMPORARY_FILE_LIFETIME_MS = 10 * 60_000;

let deletionTimer: ReturnType<typeof setTimeout> | undefined;
/** Null while no share sheet is open. */
let resolveShare: (() => void) | null = null;

function getTemporaryDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

async function deleteTemporaryFiles(): Promise<void> {
  const directory = getTemporaryDirectory();
  if (directory.exists) {
    directory.delete();
  }
}

function writeChunks(file: File, chunks: Uint8Array[]): void {
  file.create({ intermediates: true, overwrite: true });
  const handle = file.open();
  try {
    chunks.forEach((chunk) => handle.writeBytes(chunk));
  } finally {
    handle.close();
  }
}

function showShareSheet({ uri }: File): Promise<void> {
  return new Promise<void>((resolve, reject) => {
    resolveShare = resolve;
    shareAsync(uri, { mimeType: 'application/zip', UTI: 'public.zip-archive' }).then(
      resolve,
      reject,
    );
  }).finally(() => {
    resolveShare = null;
  });
}

export const deviceFileSharing: FileSharing = {
  deleteTemporaryFiles,

  async shareZipFile(fileName, chunks) {
    clearTimeout(deletionTimer);
    try {
      const file = new File(getTemporaryDirectory(), fileName);
      writeChunks(file, chunks);
      await showShareSheet(file);
    } catch (error) {
      await deleteTemporaryFiles();
      throw error;
    }
    // If this deletion fails, the next launch repeats it.
    deletionTimer = setTimeout(
      () => deleteTemporaryFiles().catch(() => undefined),
      TEMPORARY_FILE_LIFETIME_MS,
    );
  },

  async dismissShareSheet() {
    if (resolveShare) {
      // iOS does not guarantee the sheet's completion callback when the app dismisses it.
      resolveShare();
      await loadShareSheetModule()?.dismissSheet();
    }
  },

  async pickFile(maxByteCount) {
    // No MIME type filter, because storage providers disagree about the type of a zip.
    const { result: file } = await File.pickFileAsync();
    if (file === null) {
      return null;
    }
    try {
      return { bytes: file.size > maxByteCount ? null : await file.bytes() };
    } finally {
      // iOS returns a copy in the app's own storage. Android returns the user's original.
      if (Platform.OS === 'ios') {
        file.delete();
      }
    }
  },
};
