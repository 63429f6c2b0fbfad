export interface PickedFile {
  /** Null if the file is larger than `maxByteCount`, in which case it was not read. */
  bytes: Uint8Array | null;
}

/** The system share sheet and file picker. */
export interface FileSharing {
  /** Shares `chunks` as one temporary file. Resolves when the sheet closes, also if cancelled. */
  shareZipFile(fileName: string, chunks: Uint8Array[]): Promise<void>;
  /** Closes an open share sheet on iOS, where it would otherwise stay above Unlock. */
  dismissShareSheet(): Promise<void>;
  /** Resolves to null if the user cancels. */
  pickFile(maxByteCount: number): Promise<PickedFile | null>;
  deleteTemporaryFiles(): Promise<void>;
}
