import JSZip from "jszip"
import { EpubError } from "../epub-error"
import type { ArchiveEntry } from "./archive"
import type { DirectoryRecord } from "./central-directory"
import { createView, DIRECTORY_HEADER, END_RECORD, LOCAL_HEADER } from "./zip-format"

const READ_CHUNK_SIZE = 1024 * 1024
const ENTRY_NAME = "e"
const DATA_OFFSET = LOCAL_HEADER.size + ENTRY_NAME.length

export async function locateData({ source, record }: ArchiveEntry): Promise<number> {
  const { headerOffset, compressedSize } = record
  if (headerOffset + LOCAL_HEADER.size <= source.sizeBytes) {
    const header = createView(await source.readBytes(headerOffset, LOCAL_HEADER.size))
    const variableSize =
      header.getUint16(LOCAL_HEADER.nameLength, true) + header.getUint16(LOCAL_HEADER.extraLength, true)
    const dataOffset = headerOffset + LOCAL_HEADER.size + variableSize
    const hasSignature = header.getUint32(0, true) === LOCAL_HEADER.signature
    if (hasSignature && dataOffset + compressedSize <= source.sizeBytes) return dataOffset
  }
  throw new EpubError("invalid_archive", `no entry of compressedSize ${compressedSize} at headerOffset ${headerOffset}`)
}

/** A zip with one entry, whose `dataSize` bytes at DATA_OFFSET are still to be filled. */
function createSingleEntryZip(record: DirectoryRecord, dataSize: number): Uint8Array {
  const directoryOffset = DATA_OFFSET + dataSize
  const endOffset = directoryOffset + DIRECTORY_HEADER.size
  const bytes = new Uint8Array(endOffset + END_RECORD.size)
  const view = createView(bytes)
  view.setUint32(0, LOCAL_HEADER.signature, true)
  view.setUint16(LOCAL_HEADER.nameLength, ENTRY_NAME.length, true)
  view.setUint8(LOCAL_HEADER.size, ENTRY_NAME.charCodeAt(0))
  view.setUint32(directoryOffset, DIRECTORY_HEADER.signature, true)
  view.setUint16(directoryOffset + DIRECTORY_HEADER.method, record.method, true)
  view.setUint32(directoryOffset + DIRECTORY_HEADER.crc32, record.crc32, true)
  view.setUint32(directoryOffset + DIRECTORY_HEADER.compressedSize, dataSize, true)
  view.setUint32(directoryOffset + DIRECTORY_HEADER.uncompressedSize, record.uncompressedSize, true)
  view.setUint32(endOffset, END_RECORD.signature, true)
  view.setUint16(endOffset + END_RECORD.entryCount, 1, true)
  view.setUint32(endOffset + END_RECORD.directorySize, DIRECTORY_HEADER.size, true)
  view.setUint32(endOffset + END_RECORD.directoryOffset, directoryOffset, true)
  return bytes
}

/**
 * Loads one entry, still compressed, into JSZip. `loadAsync` visits every byte of its input without yielding, about
 * 40 ms per MB without a JIT, so it never gets the whole archive. `maxDataSize` truncates the entry.
 */
export async function loadZipObject(
  entry: ArchiveEntry,
  maxDataSize = Number.POSITIVE_INFINITY,
): Promise<JSZip.JSZipObject> {
  const dataOffset = await locateData(entry)
  const dataSize = Math.min(entry.record.compressedSize, maxDataSize)
  const bytes = createSingleEntryZip(entry.record, dataSize)
  for (let offset = 0; offset < dataSize; offset += READ_CHUNK_SIZE) {
    const chunk = await entry.source.readBytes(dataOffset + offset, Math.min(READ_CHUNK_SIZE, dataSize - offset))
    bytes.set(chunk, DATA_OFFSET + offset)
  }
  const zip = await JSZip.loadAsync(bytes).catch(() => null)
  const zipObject = zip?.file(ENTRY_NAME)
  if (!zipObject) throw new EpubError("invalid_archive", `compression method ${entry.record.method} is not supported`)
  zipObject.date = new Date()
  return zipObject
}
