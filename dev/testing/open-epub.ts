import { type Archive, openArchive } from "@/epub/archive/archive"
import type { ByteSource } from "@/epub/archive/zip-format"
import { openPublication, type Publication } from "@/epub/package/publication"
import { createTimeSlicer } from "@/epub/time-slicing"

function createByteSource(bytes: Uint8Array): ByteSource {
  return { sizeBytes: bytes.length, readBytes: async (offset, length) => bytes.subarray(offset, offset + length) }
}

export function openTestArchive(bytes: Uint8Array): Promise<Archive> {
  return openArchive(createByteSource(bytes), createTimeSlicer())
}

export function openTestPublication(bytes: Uint8Array): Promise<Publication> {
  return openPublication(createByteSource(bytes), createTimeSlicer())
}
