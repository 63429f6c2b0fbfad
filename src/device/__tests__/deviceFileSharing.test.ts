// Runs on the in-memory file system that expo-file-system ships for Jest.

import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { deviceFileSharing } from '../deviceFileSharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('../../../modules/share-sheet', () => ({
  loadShareSheetModule: () => ({ dismissSheet: mockDismissSheet }),
}));

const mockDismissSheet = jest.fn();

const MINUTE_MS = 60_000;

function getSharedFile() {
  return new File(jest.mocked(shareAsync).mock.lastCall![0]);
}

async function shareFile(fileName = 'umbral.zip') {
  await deviceFileSharing.shareZipFile(fileName, [Uint8Array.of(1, 2), Uint8Array.of(3)]);
  return getSharedFile();
}

function preparePickedFile() {
  const file = new File(Paths.cache, 'picked.zip');
  file.write(Uint8Array.of(1, 2, 3));
  jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ result: file, canceled: false } as never);
  return file;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.mocked(shareAsync).mockResolvedValue();
});

it('shares the chunks as one file', async () => {
  const file = await shareFile();

  expect([...(await file.bytes())]).toEqual([1, 2, 3]);
});

it.each([
  [9, true],
  [10, false],
])('%i minutes after sharing, the file exists: %s', async (minutes, expected) => {
  const file = await shareFile();

  jest.advanceTimersByTime(minutes * MINUTE_MS);

  expect(file.exists).toBe(expected);
});

it('gives a second export its full time', async () => {
  await shareFile('first.zip');
  jest.advanceTimersByTime(9 * MINUTE_MS);
  const file = await shareFile('second.zip');

  jest.advanceTimersByTime(9 * MINUTE_MS);

  expect(file.exists).toBe(true);
});

it('deletes the file at once if sharing fails', async () => {
  jest.mocked(shareAsync).mockRejectedValueOnce(new Error('No activity'));

  await expect(shareFile()).rejects.toThrow('No activity');

  expect(getSharedFile().exists).toBe(false);
});

it('dismisses an open share sheet without waiting for its callback', async () => {
  jest.mocked(shareAsync).mockReturnValueOnce(new Promise(() => undefined));
  const sharing = shareFile();

  await deviceFileSharing.dismissShareSheet();
  await sharing;

  expect(mockDismissSheet).toHaveBeenCalledTimes(1);
});

it('dismisses nothing once the share sheet has closed', async () => {
  await shareFile();

  await deviceFileSharing.dismissShareSheet();

  expect(mockDismissSheet).not.toHaveBeenCalled();
});

it.each([
  [3, Uint8Array.of(1, 2, 3)],
  [2, null],
])('reads a picked file only within maxByteCount %i', async (maxByteCount, bytes) => {
  preparePickedFile();

  expect(await deviceFileSharing.pickFile(maxByteCount)).toEqual({ bytes });
});

it('deletes the picked copy on iOS, and keeps the original on Android', async () => {
  const file = preparePickedFile();

  await deviceFileSharing.pickFile(3);

  expect(file.exists).toBe(Platform.OS === 'android');
});
