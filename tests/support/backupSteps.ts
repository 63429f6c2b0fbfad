import { waitFor } from '@testing-library/react-native';

import type { TestDependencies } from './createTestDependencies';
import { readZipFiles } from './journalArchive';

/** Waits until exactly one zip has been shared, and returns the text of its files by path. */
export async function findSharedFiles({ fileSharing }: TestDependencies) {
  await waitFor(() => expect(fileSharing.sharedFiles).toHaveLength(1));
  return readZipFiles(Buffer.concat(fileSharing.sharedFiles[0]!.chunks));
}
