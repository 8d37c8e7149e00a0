import { EpubError } from "../epub-error"
import type { ArchiveEntry } from "./archive"
import { createView, LOCAL_HEADER } from "./zip-format"

export const MAX_CHUNK_SIZE = 256 * 1024

export type ChunkConsumer = (chunk: Uint8Array) => Promise<void>

/** The offset of the entry's data in the archive. */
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

/** Reads the entry's data without inflating it. `dataOffset` is from `locateData`. */
export async function streamRawData(
  { source, record }: ArchiveEntry,
  dataOffset: number,
  consumeChunk: ChunkConsumer,
): Promise<void> {
  for (let offset = 0; offset < record.compressedSize; offset += MAX_CHUNK_SIZE) {
    const length = Math.min(MAX_CHUNK_SIZE, record.compressedSize - offset)
    await consumeChunk(await source.readBytes(dataOffset + offset, length))
  }
}
