import type { ArchiveEntry } from "../archive/archive"
import type { DirectoryRecord } from "../archive/central-directory"
import { locateData, streamRawData } from "../archive/entry-data"
import { ignoreCorruptEntry } from "../archive/read-entry"
import { createView, DIRECTORY_HEADER, END_RECORD, LOCAL_HEADER } from "../archive/zip-format"
import type { YieldIfDue } from "../time-slicing"
import { type EncodedEntry, type EncodingOptions, encodeEntry } from "./encode-entry"

type DataFieldOffsets = Record<"method" | "crc32" | "compressedSize" | "uncompressedSize", number>

function setDataFields(header: Uint8Array, offsets: DataFieldOffsets, record: DirectoryRecord): void {
  const view = createView(header)
  view.setUint16(offsets.method, record.method, true)
  view.setUint32(offsets.crc32, record.crc32, true)
  view.setUint32(offsets.compressedSize, record.compressedSize, true)
  view.setUint32(offsets.uncompressedSize, record.uncompressedSize, true)
}

/**
 * Streams a zip archive. JSZip encodes each entry separately, because it can write a whole archive only from memory,
 * and needs a blocking pass over every byte to load an entry that it is to copy.
 */
export class ArchiveWriter {
  private readonly directoryRecords: Uint8Array[] = []
  private offset = 0

  constructor(
    private readonly writeChunk: (chunk: Uint8Array) => Promise<void>,
    private readonly yieldIfDue: YieldIfDue,
  ) {}

  async addEntry(
    path: string,
    content: string | Uint8Array,
    options: Partial<Pick<EncodingOptions, "compression" | "onProgress">> = {},
  ): Promise<void> {
    const bytes = typeof content === "string" ? new TextEncoder().encode(content) : content
    const compression = bytes.length === 0 ? "STORE" : "DEFLATE"
    await this.writeEntry(await encodeEntry(path, bytes, { compression, ...options, yieldIfDue: this.yieldIfDue }))
  }

  /** Copies the entry's data without inflating it. An entry that the source has truncated becomes empty. */
  async copyEntry(path: string, entry: ArchiveEntry): Promise<void> {
    const { record } = entry
    const dataOffset = await locateData(entry).catch(ignoreCorruptEntry)
    if (dataOffset === null) return this.addEntry(path, "")

    const header = await encodeEntry(path, new Uint8Array(), { compression: "STORE", yieldIfDue: this.yieldIfDue })
    setDataFields(header.body, LOCAL_HEADER, record)
    setDataFields(header.directoryRecord, DIRECTORY_HEADER, record)
    await this.writeEntry(header)
    await streamRawData(entry, dataOffset, (chunk) => this.writeBytes(chunk))
  }

  /** Writes the central directory. */
  async finishArchive(): Promise<void> {
    const directorySize = this.directoryRecords.reduce((size, record) => size + record.length, 0)
    const bytes = new Uint8Array(directorySize + END_RECORD.size)
    let recordOffset = 0
    for (const record of this.directoryRecords) {
      bytes.set(record, recordOffset)
      recordOffset += record.length
    }
    const endRecord = createView(bytes.subarray(directorySize))
    endRecord.setUint32(0, END_RECORD.signature, true)
    endRecord.setUint16(END_RECORD.diskEntryCount, this.directoryRecords.length, true)
    endRecord.setUint16(END_RECORD.entryCount, this.directoryRecords.length, true)
    endRecord.setUint32(END_RECORD.directorySize, directorySize, true)
    endRecord.setUint32(END_RECORD.directoryOffset, this.offset, true)
    await this.writeBytes(bytes)
  }

  private writeEntry({ body, directoryRecord }: EncodedEntry): Promise<void> {
    createView(directoryRecord).setUint32(DIRECTORY_HEADER.headerOffset, this.offset, true)
    this.directoryRecords.push(directoryRecord)
    return this.writeBytes(body)
  }

  private async writeBytes(bytes: Uint8Array): Promise<void> {
    this.offset += bytes.length
    await this.writeChunk(bytes)
    await this.yieldIfDue()
  }
}
