import { TEMPORARY_DIRECTORY } from "@/domain/storage-paths"
import type { PickedDocument } from "@/services/document-picker"
import type { FileStorage } from "@/services/file-storage"
import { buildSampleEpub } from "../samples/build-sample-epub"
import type { SampleBook } from "../samples/sample-types"

export async function createSampleDocument(fileStorage: FileStorage, sample: SampleBook): Promise<PickedDocument> {
  const bytes = await buildSampleEpub(sample)
  const path = `${TEMPORARY_DIRECTORY}/samples/${sample.fileName}`
  await fileStorage.writeFile(path, bytes)
  return { uri: fileStorage.getUri(path), name: sample.fileName, sizeBytes: bytes.length }
}
