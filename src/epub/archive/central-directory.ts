import { EpubError } from "../epub-error"
import { assertWithinLimit } from "./limits"

// Field offsets follow PKWARE's APPNOTE.TXT, sections 4.3.12 to 4.3.16.
const END_RECORD = { signature: 0x06054b50, size: 22, entryCount: 10, directorySize: 12 }
const ZIP64_END_RECORD = { signature: 0x06064b50, size: 56, entryCount: 32, directorySize: 40 }
const ZIP64_LOCATOR_SIZE = 20
const FILE_HEADER = { signature: 0x02014b50, size: 46, flags: 8, method: 10, crc32: 16, sizeBytes: 24, nameLength: 28 }
const ENCRYPTED_FLAG = 1
const STORED_METHOD = 0
const ZIP64_FIELD_ID = 0x0001
const UNICODE_PATH_FIELD_ID = 0x7075
const UNICODE_PATH_PREFIX_SIZE = 5
/** Covers the longest archive comment, and padding that a download appended. */
const MAX_TRAILER_SIZE = 1024 * 1024

export interface DirectoryRecord {
  nameBytes: Uint8Array
  /** The UTF-8 name that some tools add beside one in a legacy code page. */
  unicodeNameBytes: Uint8Array | null
  /** The declared uncompressed size. */
  sizeBytes: number
  crc32: number
  isStored: boolean
  isEncrypted: boolean
}

function getUint64(view: DataView, offset: number): number {
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32
}

function findEndRecord(view: DataView): number {
  const minOffset = Math.max(0, view.byteLength - MAX_TRAILER_SIZE)
  for (let offset = view.byteLength - END_RECORD.size; offset >= minOffset; offset--) {
    if (view.getUint32(offset, true) === END_RECORD.signature) return offset
  }
  throw new EpubError("invalid_archive", "the end of central directory record is missing")
}

/** Counts back from the end record, which also holds when data precedes the archive. */
function locateDirectory(view: DataView): { startOffset: number; endOffset: number } {
  const endOffset = findEndRecord(view)
  const zip64Offset = endOffset - ZIP64_LOCATOR_SIZE - ZIP64_END_RECORD.size
  if (zip64Offset >= 0 && view.getUint32(zip64Offset, true) === ZIP64_END_RECORD.signature) {
    assertWithinLimit("entry_count", getUint64(view, zip64Offset + ZIP64_END_RECORD.entryCount))
    const directorySize = getUint64(view, zip64Offset + ZIP64_END_RECORD.directorySize)
    return { startOffset: zip64Offset - directorySize, endOffset: zip64Offset }
  }
  assertWithinLimit("entry_count", view.getUint16(endOffset + END_RECORD.entryCount, true))
  return { startOffset: endOffset - view.getUint32(endOffset + END_RECORD.directorySize, true), endOffset }
}

function findExtraField(extraBytes: Uint8Array, fieldId: number): Uint8Array | null {
  const view = createView(extraBytes)
  for (let offset = 0; offset + 4 <= extraBytes.length;) {
    const endOffset = offset + 4 + view.getUint16(offset + 2, true)
    if (view.getUint16(offset, true) === fieldId) return extraBytes.subarray(offset + 4, endOffset)
    offset = endOffset
  }
  return null
}

function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength)
}

/**
 * Lists what the archive declares about its entries. JSZip keeps sizes and checksums private, and the limits must
 * be checked before it loads anything. Throws RangeError when an offset points outside `bytes`.
 */
export function readCentralDirectory(bytes: Uint8Array): DirectoryRecord[] {
  const view = createView(bytes)
  const { startOffset, endOffset } = locateDirectory(view)
  const records: DirectoryRecord[] = []
  let offset = startOffset
  while (offset < endOffset && view.getUint32(offset, true) === FILE_HEADER.signature) {
    const lengthsOffset = offset + FILE_HEADER.nameLength
    const nameOffset = offset + FILE_HEADER.size
    const extraOffset = nameOffset + view.getUint16(lengthsOffset, true)
    const commentOffset = extraOffset + view.getUint16(lengthsOffset + 2, true)
    const extraBytes = bytes.subarray(extraOffset, commentOffset)
    const sizeBytes = view.getUint32(offset + FILE_HEADER.sizeBytes, true)
    const zip64Field = sizeBytes === 0xffffffff ? findExtraField(extraBytes, ZIP64_FIELD_ID) : null
    records.push({
      nameBytes: bytes.subarray(nameOffset, extraOffset),
      unicodeNameBytes: findExtraField(extraBytes, UNICODE_PATH_FIELD_ID)?.subarray(UNICODE_PATH_PREFIX_SIZE) ?? null,
      sizeBytes: zip64Field ? getUint64(createView(zip64Field), 0) : sizeBytes,
      crc32: view.getUint32(offset + FILE_HEADER.crc32, true),
      isStored: view.getUint16(offset + FILE_HEADER.method, true) === STORED_METHOD,
      isEncrypted: (view.getUint16(offset + FILE_HEADER.flags, true) & ENCRYPTED_FLAG) !== 0,
    })
    assertWithinLimit("entry_count", records.length)
    offset = commentOffset + view.getUint16(lengthsOffset + 4, true)
  }
  if (records.length === 0) throw new EpubError("invalid_archive", `no file header at offset ${startOffset}`)
  return records
}
