import JSZip from "jszip"
import type { ArchiveEntry } from "../archive/archive"
import { ignoreCorruptEntry } from "../archive/read-entry"
import { loadZipObject } from "../archive/zip-object"
import type { YieldIfDue } from "../time-slicing"

/** Level 6 takes up to twice as long without a JIT, for a 3% smaller archive. */
const COMPRESSION_OPTIONS = { level: 1 }
const RUN_DURATION_MS = 5
const WRITE_SIZE_BYTES = 1 << 20

type ChunkWriter = (chunk: Uint8Array, progress: number) => Promise<void>

function concatenateChunks(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((total, chunk) => total + chunk.length, 0))
  let offset = 0
  for (const chunk of chunks) {
    bytes.set(chunk, offset)
    offset += chunk.length
  }
  return bytes
}

/**
 * JSZip advances 16 KB per `setImmediate`, a microtask in React Native, and emits nothing until an entry is complete.
 * Waiting in the same queue is therefore the only opportunity to pause it inside a large entry.
 */
async function generateZip(zip: JSZip, writeChunk: ChunkWriter, yieldIfDue: YieldIfDue): Promise<void> {
  const state = { chunks: [] as Uint8Array[], byteCount: 0, progress: 0, isFinished: false }
  const errors: Error[] = []
  const stream = zip
    .generateInternalStream({ type: "uint8array", compression: "DEFLATE", compressionOptions: COMPRESSION_OPTIONS })
    .on("data", (chunk, { percent }) => {
      state.chunks.push(chunk)
      state.byteCount += chunk.length
      state.progress = percent / 100
    })
    .on("error", (error) => errors.push(error))
    .on("end", () => (state.isFinished = true))

  async function flushChunks(): Promise<void> {
    while (state.chunks.length > 0) {
      let byteCount = 0
      const lastIndex = state.chunks.findIndex((chunk) => (byteCount += chunk.length) >= WRITE_SIZE_BYTES)
      const batch = state.chunks.splice(0, lastIndex < 0 ? state.chunks.length : lastIndex + 1)
      await writeChunk(concatenateChunks(batch), state.progress)
      await yieldIfDue()
    }
    state.byteCount = 0
  }

  while (!state.isFinished) {
    const deadlineMs = Date.now() + RUN_DURATION_MS
    stream.resume()
    do await new Promise((resolve) => setImmediate(resolve))
    while (!state.isFinished && Date.now() < deadlineMs)
    stream.pause()
    if (errors[0]) throw errors[0]
    if (state.byteCount >= WRITE_SIZE_BYTES) await flushChunks()
    await yieldIfDue()
  }
  await flushChunks()
}

/** Collects the entries of an EPUB archive in compressed form, and then streams the archive. */
export class ArchiveWriter {
  private readonly zip = new JSZip()

  constructor(private readonly yieldIfDue: YieldIfDue) {
    this.zip.file("mimetype", "application/epub+zip", { compression: "STORE" })
  }

  /** Compresses `content` at once, so that no more than one uncompressed document is in memory. */
  async addEntry(path: string, content: string | Uint8Array | Uint8Array[]): Promise<void> {
    const bytes = typeof content === "string" ? new TextEncoder().encode(content) : content
    const entryZip = new JSZip().file(path, Array.isArray(bytes) ? concatenateChunks(bytes) : bytes, {
      createFolders: false,
    })
    const chunks: Uint8Array[] = []
    await generateZip(entryZip, async (chunk) => void chunks.push(chunk), this.yieldIfDue)
    await this.zip.loadAsync(concatenateChunks(chunks))
  }

  /** JSZip copies an entry's bytes as they are when its compression method stays the same. */
  async copyEntry(path: string, entry: ArchiveEntry): Promise<void> {
    const zipObject = await loadZipObject(entry).catch(ignoreCorruptEntry)
    if (!zipObject) return this.addEntry(path, "")
    zipObject.options.compression = entry.isStored ? "STORE" : "DEFLATE"
    this.zip.files[path] = zipObject
  }

  writeArchive(writeChunk: ChunkWriter): Promise<void> {
    return generateZip(this.zip, writeChunk, this.yieldIfDue)
  }
}
