import type { FileSharing } from '@/types/fileSharing';

let downloadUrls: string[] = [];

function openFileInput(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  });
}

/** A download in place of the share sheet, and a file input in place of the picker. */
export const browserFileSharing: FileSharing = {
  async shareZipFile(fileName, chunks) {
    const url = URL.createObjectURL(new Blob(chunks as BlobPart[], { type: 'application/zip' }));
    downloadUrls.push(url);
    Object.assign(document.createElement('a'), { href: url, download: fileName }).click();
  },

  // A download has no sheet to close.
  async dismissShareSheet() {},

  async pickFile(maxByteCount) {
    const file = await openFileInput();
    if (!file) {
      return null;
    }
    return { bytes: file.size > maxByteCount ? null : new Uint8Array(await file.arrayBuffer()) };
  },

  async deleteTemporaryFiles() {
    downloadUrls.forEach((url) => URL.revokeObjectURL(url));
    downloadUrls = [];
  },
};
