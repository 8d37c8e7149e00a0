import fs from "node:fs"
import { join } from "node:path"
import { pathToFileURL } from "node:url"
import type { PickedDocument } from "@/services/document-picker"
import { createTemporaryDirectory } from "./test-context"

/** Writes `bytes` to a file outside the app's storage, as the system picker would offer it. */
export function createPickedDocument(bytes: Uint8Array, name = "book.epub"): PickedDocument {
  const path = join(createTemporaryDirectory(), name)
  fs.writeFileSync(path, bytes)
  return { uri: pathToFileURL(path).href, name, sizeBytes: bytes.length }
}
