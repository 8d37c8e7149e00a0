import { concatBytes } from "@noble/hashes/utils"
import JSZip from "jszip"
import { createView, END_RECORD } from "../archive/zip-format"
import type { YieldIfDue } from "../time-slicing"

/** Level 6 takes up to twice as long without a JIT, for a 3% smaller archive. */
const COMPRESSION_OPTIONS = { level: 1 }
const RUN_DURATION_MS = 5

export interface EncodedEntry {
  /** The local header and the data. */
  body: Uint8Array
  /** The record for the central directory. */
  directoryRecord: Uint8Array
}

export interface EncodingOptions {
  compression: "STORE" | "DEFLATE"
  /** From 0 to 1. */
  onProgress?: (progress: number) => void
  yieldIfDue: YieldIfDue
}

/**
 * JSZip advances 16 KB per `setImmediate`, a microtask in React Native, and can compress for long without an event.
 * Waiting in the same queue is therefore the only opportunity to pause it in time.
 */
async function generateZip(zip: JSZip, { compression, onProgress, yieldIfDue }: EncodingOptions): Promise<Uint8Array> {
  const chunks: Uint8Array[] = []
  const state: { isFinished: boolean; error?: Error } = { isFinished: false }
  // Some readers reject a stored entry that is followed by a data descriptor, as a streamed one is.
  const streamFiles = compression === "DEFLATE"
  const stream = zip
    .generateInternalStream({ type: "uint8array", compression, compressionOptions: COMPRESSION_OPTIONS, streamFiles })
    .on("data", (chunk, { percent }) => {
      chunks.push(chunk)
      onProgress?.(percent / 100)
    })
    .on("error", (error) => Object.assign(state, { isFinished: true, error }))
    .on("end", () => (state.isFinished = true))

  while (!state.isFinished) {
    const deadlineMs = Date.now() + RUN_DURATION_MS
    stream.resume()
    do await new Promise((resolve) => setImmediate(resolve))
    while (!state.isFinished && Date.now() < deadlineMs)
    stream.pause()
    await yieldIfDue()
  }
  if (state.error) throw state.error
  return concatBytes(...chunks)
}

/** Has JSZip write an archive of this one entry, and takes it apart. */
export async function encodeEntry(path: string, content: Uint8Array, options: EncodingOptions): Promise<EncodedEntry> {
  const bytes = await generateZip(new JSZip().file(path, content, { createFolders: false }), options)
  const endOffset = bytes.length - END_RECORD.size
  const directoryOffset = createView(bytes).getUint32(endOffset + END_RECORD.directoryOffset, true)
  return { body: bytes.subarray(0, directoryOffset), directoryRecord: bytes.slice(directoryOffset, endOffset) }
}
