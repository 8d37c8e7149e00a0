import JSZip from "jszip"
import { EpubError } from "../epub-error"
import type { ArchiveEntry } from "./archive"
import type { DirectoryRecord } from "./central-directory"
import { type ChunkConsumer, locateData } from "./entry-data"
import { createView, DIRECTORY_HEADER, END_RECORD, LOCAL_HEADER } from "./zip-format"

/** `loadAsync` visits every byte of its input without yielding, about 40 ms per MB without a JIT. */
export const MAX_LOADED_SIZE = 512 * 1024
const ENTRY_NAME = "e"
const DATA_OFFSET = LOCAL_HEADER.size + ENTRY_NAME.length

/** JSZip documents `internalStream`, but its type declarations omit it. */
interface StreamableZipObject extends JSZip.JSZipObject {
  internalStream(type: "uint8array"): JSZip.JSZipStreamHelper<Uint8Array>
}

function createSingleEntryZip(record: DirectoryRecord, data: Uint8Array): Uint8Array {
  const directoryOffset = DATA_OFFSET + data.length
  const endOffset = directoryOffset + DIRECTORY_HEADER.size
  const bytes = new Uint8Array(endOffset + END_RECORD.size)
  const view = createView(bytes)
  view.setUint32(0, LOCAL_HEADER.signature, true)
  view.setUint16(LOCAL_HEADER.nameLength, ENTRY_NAME.length, true)
  view.setUint8(LOCAL_HEADER.size, ENTRY_NAME.charCodeAt(0))
  bytes.set(data, DATA_OFFSET)
  view.setUint32(directoryOffset, DIRECTORY_HEADER.signature, true)
  view.setUint16(directoryOffset + DIRECTORY_HEADER.method, record.method, true)
  view.setUint32(directoryOffset + DIRECTORY_HEADER.crc32, record.crc32, true)
  view.setUint32(directoryOffset + DIRECTORY_HEADER.compressedSize, data.length, true)
  view.setUint32(directoryOffset + DIRECTORY_HEADER.uncompressedSize, record.uncompressedSize, true)
  view.setUint32(endOffset, END_RECORD.signature, true)
  view.setUint16(endOffset + END_RECORD.entryCount, 1, true)
  view.setUint32(endOffset + END_RECORD.directorySize, DIRECTORY_HEADER.size, true)
  view.setUint32(endOffset + END_RECORD.directoryOffset, directoryOffset, true)
  return bytes
}

/** Loads the first `maxDataSize` bytes of one entry, still compressed, into JSZip. */
export async function openZipStream(
  entry: ArchiveEntry,
  maxDataSize: number,
): Promise<JSZip.JSZipStreamHelper<Uint8Array>> {
  const { source, record } = entry
  const data = await source.readBytes(await locateData(entry), Math.min(record.compressedSize, maxDataSize))
  const zip = await JSZip.loadAsync(createSingleEntryZip(record, data)).catch(() => null)
  const zipObject = zip?.file(ENTRY_NAME) as StreamableZipObject | null | undefined
  if (!zipObject) throw new EpubError("invalid_archive", `compression method ${record.method} is not supported`)
  return zipObject.internalStream("uint8array")
}

/**
 * Inflates an entry of at most MAX_LOADED_SIZE. The stream is paused after every chunk, because JSZip schedules
 * itself with setImmediate, which never lets the UI run in React Native.
 */
export async function streamZipObject(entry: ArchiveEntry, consumeChunk: ChunkConsumer): Promise<void> {
  const stream = await openZipStream(entry, MAX_LOADED_SIZE)
  const chunks: Uint8Array[] = []
  let outcome: "ended" | Error | null = null
  let notifyConsumer = (): void => undefined
  stream.on("data", (chunk) => {
    chunks.push(chunk)
    stream.pause()
    notifyConsumer()
  })
  stream.on("error", (error) => {
    outcome = error
    notifyConsumer()
  })
  stream.on("end", () => {
    outcome ??= "ended"
    notifyConsumer()
  })

  while (outcome === null || chunks.length > 0) {
    if (chunks.length === 0) {
      await new Promise<void>((resolve) => {
        notifyConsumer = resolve
        stream.resume()
      })
    }
    for (const chunk of chunks.splice(0)) await consumeChunk(chunk)
  }
  if (outcome !== "ended") throw new EpubError("invalid_archive", "an entry cannot be inflated", { cause: outcome })
}
