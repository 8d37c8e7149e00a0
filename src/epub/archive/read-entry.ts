import { TextDecoder } from "@exodus/bytes/encoding.js"
import { getEncoding } from "encoding-sniffer/sniffer"
import type JSZip from "jszip"
import { EpubError } from "../epub-error"
import type { YieldIfDue } from "../time-slicing"
import type { ArchiveEntry } from "./archive"
import { assertWithinLimit } from "./limits"

const DECODING_CHUNK_SIZE = 128 * 1024

/** JSZip documents `internalStream`, but its type declarations omit it. */
interface StreamableZipObject extends JSZip.JSZipObject {
  internalStream(type: "uint8array"): JSZip.JSZipStreamHelper<Uint8Array>
}

/**
 * Inflates `entry`, and waits for `consumeChunk` before it continues. The stream is paused after every chunk,
 * because JSZip schedules itself with setImmediate, which never lets the UI run in React Native.
 */
export async function streamEntry(
  entry: ArchiveEntry,
  consumeChunk: (chunk: Uint8Array, offset: number) => Promise<void> | void,
  yieldIfDue: YieldIfDue,
): Promise<void> {
  const stream = (entry.zipObject as StreamableZipObject).internalStream("uint8array")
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

  let offset = 0
  while (outcome === null || chunks.length > 0) {
    if (chunks.length === 0) {
      await new Promise<void>((resolve) => {
        notifyConsumer = resolve
        stream.resume()
      })
    }
    for (const chunk of chunks.splice(0)) {
      if (offset + chunk.length > entry.sizeBytes) {
        throw new EpubError("invalid_archive", `an entry outgrows its declared sizeBytes ${entry.sizeBytes}`)
      }
      await consumeChunk(chunk, offset)
      offset += chunk.length
      await yieldIfDue()
    }
  }
  if (outcome !== "ended") throw new EpubError("invalid_archive", "an entry cannot be inflated", { cause: outcome })
}

export async function readEntryBytes(entry: ArchiveEntry, yieldIfDue: YieldIfDue): Promise<Uint8Array> {
  assertWithinLimit("document_size", entry.sizeBytes)
  const bytes = new Uint8Array(entry.sizeBytes)
  await streamEntry(entry, (chunk, offset) => bytes.set(chunk, offset), yieldIfDue)
  return bytes
}

/** The byte order mark or the XML declaration selects the encoding; a stale `meta` element lies past `maxBytes`. */
export async function decodeText(
  bytes: Uint8Array,
  yieldIfDue: YieldIfDue,
  defaultEncoding = "utf-8",
): Promise<string> {
  const decoder = new TextDecoder(getEncoding(bytes, { defaultEncoding, maxBytes: 64 }))
  let text = ""
  for (let offset = 0; offset < bytes.length; offset += DECODING_CHUNK_SIZE) {
    text += decoder.decode(bytes.subarray(offset, offset + DECODING_CHUNK_SIZE), { stream: true })
    await yieldIfDue()
  }
  return text + decoder.decode()
}

export async function readEntryText(entry: ArchiveEntry, yieldIfDue: YieldIfDue): Promise<string> {
  return decodeText(await readEntryBytes(entry, yieldIfDue), yieldIfDue)
}
