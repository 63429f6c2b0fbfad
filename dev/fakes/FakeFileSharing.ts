import type { FileSharing, PickedFile } from '@/types/fileSharing';

export class FakeFileSharing implements FileSharing {
  /** What the receiving app got, oldest first. */
  sharedFiles: { fileName: string; chunks: Uint8Array[] }[] = [];
  temporaryFileNames: string[] = [];
  /** The file that the user picks. Null cancels the picker. */
  pickedBytes: Uint8Array | null = null;

  async shareZipFile(fileName: string, chunks: Uint8Array[]): Promise<void> {
    this.temporaryFileNames.push(fileName);
    this.sharedFiles.push({ fileName, chunks });
  }

  // The fake sheet closes at once.
  async dismissShareSheet(): Promise<void> {}

  async pickFile(maxByteCount: number): Promise<PickedFile | null> {
    const bytes = this.pickedBytes;
    return bytes && { bytes: bytes.length > maxByteCount ? null : bytes };
  }

  async deleteTemporaryFiles(): Promise<void> {
    this.temporaryFileNames = [];
  }
}
