import { Inflate } from "fflate"
import { EpubError } from "../epub-error"
import type { ArchiveEntry } from "./archive"
import { type ChunkConsumer, locateData, MAX_CHUNK_SIZE, streamRawData } from "./entry-data"

const STORED_METHOD = 0
const DEFLATED_METHOD = 8
/** One call cannot be interrupted, and its output can be a thousand times its input. */
const INFLATE_INPUT_SIZE = 16 * 1024
/** Twice the largest stored block. fflate buffers whatever follows the end of a damaged stream. */
const MAX_INPUT_SIZE_WITHOUT_OUTPUT = 128 * 1024

async function consumeSlices(bytes: Uint8Array, sliceSize: number, consumeChunk: ChunkConsumer): Promise<void> {
  for (let offset = 0; offset < bytes.length; offset += sliceSize) {
    await consumeChunk(bytes.subarray(offset, offset + sliceSize))
  }
}

/** Returns a consumer of deflated data, which passes the inflated data to `consumeChunk`. */
function createInflater(consumeChunk: ChunkConsumer): ChunkConsumer {
  const outputs: Uint8Array[] = []
  const inflate = new Inflate((output) => output.length > 0 && outputs.push(output))
  let inputSizeWithoutOutput = 0

  async function inflateSlice(input: Uint8Array): Promise<void> {
    try {
      inflate.push(input)
    } catch (cause) {
      throw new EpubError("invalid_archive", "an entry cannot be inflated", { cause })
    }
    inputSizeWithoutOutput = outputs.length > 0 ? 0 : inputSizeWithoutOutput + input.length
    if (inputSizeWithoutOutput > MAX_INPUT_SIZE_WITHOUT_OUTPUT) {
      throw new EpubError("invalid_archive", `${inputSizeWithoutOutput} bytes of an entry inflate to nothing`)
    }
    for (const output of outputs.splice(0)) await consumeSlices(output, MAX_CHUNK_SIZE, consumeChunk)
  }
  return (data) => consumeSlices(data, INFLATE_INPUT_SIZE, inflateSlice)
}

/** Inflates `entry` while it reads it, in chunks of at most MAX_CHUNK_SIZE. */
export async function streamLargeEntry(entry: ArchiveEntry, consumeChunk: ChunkConsumer): Promise<void> {
  const { method } = entry.record
  if (method !== STORED_METHOD && method !== DEFLATED_METHOD) {
    throw new EpubError("invalid_archive", `compression method ${method} is not supported`)
  }
  const consumeData = method === STORED_METHOD ? consumeChunk : createInflater(consumeChunk)
  await streamRawData(entry, await locateData(entry), consumeData)
}
