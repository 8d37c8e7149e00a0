import { TEMPORARY_DIRECTORY } from "@/domain/storage-paths"
import type { PickedDocument } from "@/services/document-picker"
import type { FileStorage } from "@/services/file-storage"
import { buildSampleEpub } from "../samples/build-sample-epub"
import { getSampleStory } from "../samples/sample-books"
import type { SampleId } from "../samples/sample-types"

export async function createSampleDocument(fileStorage: FileStorage, sampleId: SampleId): Promise<PickedDocument> {
  const { fileName } = getSampleStory(sampleId)
  const bytes = await buildSampleEpub({ id: sampleId })
  const path = `${TEMPORARY_DIRECTORY}/samples/${fileName}`
  await fileStorage.writeFile(path, bytes)
  return { uri: fileStorage.getUri(path), name: fileName, sizeBytes: bytes.length }
}
