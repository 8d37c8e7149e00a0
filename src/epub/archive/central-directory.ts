import { EpubError } from "../epub-error"
import type { YieldIfDue } from "../time-slicing"
import { assertWithinLimit } from "./limits"
import {
  type ByteSource,
  createView,
  DIRECTORY_HEADER,
  END_RECORD,
  ZIP64_END_RECORD,
  ZIP64_LOCATOR_SIZE,
} from "./zip-format"

const ENCRYPTED_FLAG = 1
const ZIP64_FIELD_ID = 0x0001
const ZIP64_MARKER = 0xffffffff
const UNICODE_PATH_FIELD_ID = 0x7075
const UNICODE_PATH_PREFIX_SIZE = 5
/** Covers the longest archive comment, and padding that a download appended. */
const MAX_TRAILER_SIZE = 128 * 1024

export interface DirectoryRecord {
  /** From the Unicode path field, which some tools add beside a name in a legacy code page, or else the name. */
  nameBytes: Uint8Array
  method: number
  crc32: number
  compressedSize: number
  uncompressedSize: number
  /** Of the entry's local header. */
  headerOffset: number
  isEncrypted: boolean
}

interface DirectoryLocation {
  entryCount: number
  size: number
  declaredOffset: number
  /** Where the end record starts. */
  endOffset: number
}

function getUint64(view: DataView, offset: number): number {
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32
}

function findEndRecord(trailer: DataView): number {
  for (let offset = trailer.byteLength - END_RECORD.size; offset >= 0; offset--) {
    if (trailer.getUint32(offset, true) === END_RECORD.signature) return offset
  }
  throw new EpubError("invalid_archive", "the end of central directory record is missing")
}

async function locateDirectory(source: ByteSource): Promise<DirectoryLocation> {
  const trailerOffset = Math.max(0, source.sizeBytes - MAX_TRAILER_SIZE)
  const trailer = createView(await source.readBytes(trailerOffset, source.sizeBytes - trailerOffset))
  const offset = findEndRecord(trailer)
  const zip64Offset = offset - ZIP64_LOCATOR_SIZE - ZIP64_END_RECORD.size
  if (zip64Offset >= 0 && trailer.getUint32(zip64Offset, true) === ZIP64_END_RECORD.signature) {
    return {
      entryCount: getUint64(trailer, zip64Offset + ZIP64_END_RECORD.entryCount),
      size: getUint64(trailer, zip64Offset + ZIP64_END_RECORD.directorySize),
      declaredOffset: getUint64(trailer, zip64Offset + ZIP64_END_RECORD.directoryOffset),
      endOffset: trailerOffset + zip64Offset,
    }
  }
  return {
    entryCount: trailer.getUint16(offset + END_RECORD.entryCount, true),
    size: trailer.getUint32(offset + END_RECORD.directorySize, true),
    declaredOffset: trailer.getUint32(offset + END_RECORD.directoryOffset, true),
    endOffset: trailerOffset + offset,
  }
}

function findExtraField(extraBytes: Uint8Array, fieldId: number): Uint8Array | null {
  const view = createView(extraBytes)
  let offset = 0
  while (offset + 4 <= extraBytes.length) {
    const endOffset = offset + 4 + view.getUint16(offset + 2, true)
    if (view.getUint16(offset, true) === fieldId) return extraBytes.subarray(offset + 4, endOffset)
    offset = endOffset
  }
  return null
}

/** Parses the header at the start of `bytes`. `prefixSize` is the size of any data that precedes the archive. */
function parseHeader(bytes: Uint8Array, prefixSize: number): { record: DirectoryRecord; headerSize: number } {
  const view = createView(bytes)
  if (bytes.length < DIRECTORY_HEADER.size || view.getUint32(0, true) !== DIRECTORY_HEADER.signature) {
    throw new EpubError("invalid_archive", "a central directory header has no signature")
  }
  const extraOffset = DIRECTORY_HEADER.size + view.getUint16(DIRECTORY_HEADER.nameLength, true)
  const commentOffset = extraOffset + view.getUint16(DIRECTORY_HEADER.extraLength, true)
  const extraBytes = bytes.subarray(extraOffset, commentOffset)

  // The Zip64 field holds, in the order of these calls, each value whose own field has the marker.
  let zip64Bytes = findExtraField(extraBytes, ZIP64_FIELD_ID) ?? new Uint8Array()
  function takeValue(fieldOffset: number): number {
    const value = view.getUint32(fieldOffset, true)
    if (value !== ZIP64_MARKER || zip64Bytes.length < 8) return value
    const zip64Value = getUint64(createView(zip64Bytes), 0)
    zip64Bytes = zip64Bytes.subarray(8)
    return zip64Value
  }

  const record = {
    nameBytes:
      findExtraField(extraBytes, UNICODE_PATH_FIELD_ID)?.subarray(UNICODE_PATH_PREFIX_SIZE) ??
      bytes.subarray(DIRECTORY_HEADER.size, extraOffset),
    method: view.getUint16(DIRECTORY_HEADER.method, true),
    crc32: view.getUint32(DIRECTORY_HEADER.crc32, true),
    uncompressedSize: takeValue(DIRECTORY_HEADER.uncompressedSize),
    compressedSize: takeValue(DIRECTORY_HEADER.compressedSize),
    headerOffset: takeValue(DIRECTORY_HEADER.headerOffset) + prefixSize,
    isEncrypted: (view.getUint16(DIRECTORY_HEADER.flags, true) & ENCRYPTED_FLAG) !== 0,
  }
  return { record, headerSize: commentOffset + view.getUint16(DIRECTORY_HEADER.commentLength, true) }
}

/** Lists what the archive declares about its entries, which JSZip keeps private, and reads none of their data. */
export async function readCentralDirectory(source: ByteSource, yieldIfDue: YieldIfDue): Promise<DirectoryRecord[]> {
  const { entryCount, size, declaredOffset, endOffset } = await locateDirectory(source)
  assertWithinLimit("entry_count", entryCount)
  const prefixSize = endOffset - size - declaredOffset
  if (prefixSize < 0) throw new EpubError("invalid_archive", `${-prefixSize} bytes are missing before the directory`)

  let bytes = await source.readBytes(endOffset - size, size)
  const records: DirectoryRecord[] = []
  while (bytes.length > 0) {
    const { record, headerSize } = parseHeader(bytes, prefixSize)
    records.push(record)
    assertWithinLimit("entry_count", records.length)
    bytes = bytes.subarray(headerSize)
    await yieldIfDue()
  }
  return records
}
