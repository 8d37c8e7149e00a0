/** Random access to an archive, such as an open file. */
export interface ByteSource {
  readonly sizeBytes: number
  readBytes(offset: number, length: number): Promise<Uint8Array>
}

// The records' signatures, fixed sizes and field offsets, from PKWARE's APPNOTE.TXT, sections 4.3.7 to 4.3.16.
export const LOCAL_HEADER = {
  signature: 0x04034b50,
  size: 30,
  method: 8,
  crc32: 14,
  compressedSize: 18,
  uncompressedSize: 22,
  nameLength: 26,
  extraLength: 28,
}

export const DIRECTORY_HEADER = {
  signature: 0x02014b50,
  size: 46,
  flags: 8,
  method: 10,
  crc32: 16,
  compressedSize: 20,
  uncompressedSize: 24,
  nameLength: 28,
  extraLength: 30,
  commentLength: 32,
  headerOffset: 42,
}

export const END_RECORD = {
  signature: 0x06054b50,
  size: 22,
  diskEntryCount: 8,
  entryCount: 10,
  directorySize: 12,
  directoryOffset: 16,
}

export const ZIP64_END_RECORD = {
  signature: 0x06064b50,
  size: 56,
  entryCount: 32,
  directorySize: 40,
  directoryOffset: 48,
}

export const ZIP64_LOCATOR_SIZE = 20

export function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength)
}
