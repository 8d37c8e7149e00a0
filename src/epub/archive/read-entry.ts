import { TextDecoder } from "@exodus/bytes/encoding.js"
import CRC32 from "crc-32"
import { getEncoding } from "encoding-sniffer/sniffer"
import { EpubError } from "../epub-error"
import type { YieldIfDue } from "../time-slicing"
import type { ArchiveEntry } from "./archive"
import { streamLargeEntry } from "./large-entry"
import { assertWithinLimit } from "./limits"
import { MAX_LOADED_SIZE, openZipStream, streamZipObject } from "./zip-object"

const DECODING_CHUNK_SIZE = 128 * 1024
/** Enough compressed data for JSZip to emit its first 16 KB chunk. */
const HEADER_DATA_SIZE = 32 * 1024
const BLOCK_SIZE = 1024 * 1024
const WHITESPACE_BYTES = [0x09, 0x0a, 0x0d, 0x20]
const CHARSET_RULE_PATTERN = /^@charset ["']([\w-]+)["'];/

/** Inflates `entry`, and waits for `consumeChunk` before it continues. */
async function streamEntry(
  entry: ArchiveEntry,
  consumeChunk: (chunk: Uint8Array, offset: number) => Promise<void> | void,
  yieldIfDue: YieldIfDue,
): Promise<void> {
  const streamChunks = entry.record.compressedSize > MAX_LOADED_SIZE ? streamLargeEntry : streamZipObject
  let offset = 0
  await streamChunks(entry, async (chunk) => {
    if (offset + chunk.length > entry.sizeBytes) {
      throw new EpubError("invalid_archive", `an entry outgrows its declared sizeBytes ${entry.sizeBytes}`)
    }
    await consumeChunk(chunk, offset)
    offset += chunk.length
    await yieldIfDue()
  })
  if (offset < entry.sizeBytes) {
    throw new EpubError(
      "invalid_archive",
      `an entry ends at ${offset}, before its declared sizeBytes ${entry.sizeBytes}`,
    )
  }
}

/** Passes `entry` on in blocks of 1 MB, without holding all of it inflated. A block is overwritten once `consumeBlock` resolves. */
export async function streamEntryBlocks(
  entry: ArchiveEntry,
  consumeBlock: (block: Uint8Array, offset: number) => Promise<void>,
  yieldIfDue: YieldIfDue,
): Promise<void> {
  const block = new Uint8Array(Math.min(BLOCK_SIZE, entry.sizeBytes))
  let blockOffset = 0
  await streamEntry(
    entry,
    async (chunk, offset) => {
      if (offset + chunk.length > blockOffset + block.length) {
        await consumeBlock(block.subarray(0, offset - blockOffset), blockOffset)
        blockOffset = offset
      }
      block.set(chunk, offset - blockOffset)
    },
    yieldIfDue,
  )
  await consumeBlock(block.subarray(0, entry.sizeBytes - blockOffset), blockOffset)
}

/** Verifies the checksum, because damaged data can still inflate to the declared size. */
export async function readEntryBytes(entry: ArchiveEntry, yieldIfDue: YieldIfDue): Promise<Uint8Array> {
  assertWithinLimit("document_size", entry.sizeBytes)
  const bytes = new Uint8Array(entry.sizeBytes)
  let crc32 = 0
  await streamEntry(
    entry,
    (chunk, offset) => {
      bytes.set(chunk, offset)
      crc32 = CRC32.buf(chunk, crc32) >>> 0
    },
    yieldIfDue,
  )
  if (crc32 !== entry.record.crc32)
    throw new EpubError("invalid_archive", `crc32 ${crc32} differs from ${entry.record.crc32}`)
  return bytes
}

/** The byte order mark or the XML declaration selects the encoding; a stale `meta` element lies past `maxBytes`. */
async function decodeText(bytes: Uint8Array, yieldIfDue: YieldIfDue, defaultEncoding = "utf-8"): Promise<string> {
  // Templates often leave a line break before the XML declaration.
  const markupStart = bytes.findIndex((byte) => !WHITESPACE_BYTES.includes(byte))
  const encoding = getEncoding(bytes.subarray(markupStart), { defaultEncoding, maxBytes: 64 })
  // The Encoding Standard's name for the obsolete encodings that it has no decoder for.
  if (encoding === "replacement") throw new EpubError("invalid_archive", "the declared encoding is not supported")
  const decoder = new TextDecoder(encoding)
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

/** The result has no `@charset` rule, which would be wrong once it is stored as UTF-8. */
export async function readStylesheetText(entry: ArchiveEntry, yieldIfDue: YieldIfDue): Promise<string> {
  const bytes = await readEntryBytes(entry, yieldIfDue)
  const charset = CHARSET_RULE_PATTERN.exec(String.fromCharCode(...bytes.subarray(0, 64)))?.[1]
  return (await decodeText(bytes, yieldIfDue, charset)).replace(CHARSET_RULE_PATTERN, "")
}

/** A `catch` handler for an entry that the book can do without. */
export function ignoreCorruptEntry(error: unknown): null {
  if (error instanceof EpubError && error.code === "invalid_archive") return null
  throw error
}

/** The first bytes of `entry`, enough to recognize its format. Empty when it has none or is corrupt. */
export async function readEntryHeader(entry: ArchiveEntry): Promise<Uint8Array> {
  const stream = await openZipStream(entry, HEADER_DATA_SIZE).catch(ignoreCorruptEntry)
  if (!stream) return new Uint8Array()
  return new Promise((resolve) => {
    stream.on("data", (chunk) => {
      stream.pause()
      resolve(chunk)
    })
    stream.on("error", () => resolve(new Uint8Array()))
    stream.on("end", () => resolve(new Uint8Array()))
    stream.resume()
  })
}
