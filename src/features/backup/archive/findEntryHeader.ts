// JSZip's public API gives neither an entry's checksum nor its inflated size.
// The offsets are those of a central directory header in the zip specification.

const HEADER_SIGNATURE = 0x02014b50;
const CHECKSUM_OFFSET = 16;
const INFLATED_SIZE_OFFSET = 24;
const NAME_LENGTH_OFFSET = 28;
const NAME_OFFSET = 46;

const ZIP64_SIZE_MARKER = 0xffffffff;

interface EntryHeader {
  /** CRC-32, as a signed integer. */
  checksum: number;
  /** Null for a ZIP64 entry, which stores its size elsewhere. */
  inflatedByteCount: number | null;
}

/** Returns the header of the last entry whose name matches `namePattern`, or null. */
export function findEntryHeader(zipBytes: Uint8Array, namePattern: RegExp): EntryHeader | null {
  const view = new DataView(zipBytes.buffer, zipBytes.byteOffset, zipBytes.length);

  function readName(offset: number): string {
    const nameStart = offset + NAME_OFFSET;
    const nameEnd = nameStart + view.getUint16(offset + NAME_LENGTH_OFFSET, true);
    return new TextDecoder().decode(zipBytes.subarray(nameStart, nameEnd));
  }

  // The central directory is at the end of the file.
  for (let offset = zipBytes.length - NAME_OFFSET; offset >= 0; offset--) {
    if (view.getUint32(offset, true) === HEADER_SIGNATURE && namePattern.test(readName(offset))) {
      const size = view.getUint32(offset + INFLATED_SIZE_OFFSET, true);
      return {
        checksum: view.getInt32(offset + CHECKSUM_OFFSET, true),
        inflatedByteCount: size === ZIP64_SIZE_MARKER ? null : size,
      };
    }
  }
  return null;
}
