import { File, Paths } from 'expo-file-system';
import { deleteDatabaseAsync } from 'expo-sqlite';

/** expo-sqlite deletes only the main file, and closing on a full disk leaves text in the WAL. */
export async function deleteDeviceDatabase(fileName: string): Promise<void> {
  await deleteDatabaseAsync(fileName);
  for (const suffix of ['-wal', '-shm']) {
    const file = new File(Paths.document, 'SQLite', fileName + suffix);
    if (file.exists) {
      file.delete();
    }
  }
}
