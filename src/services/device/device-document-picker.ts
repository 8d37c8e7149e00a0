import { getDocumentAsync } from "expo-document-picker"
import { Directory, File, Paths } from "expo-file-system"
import { getLinkingURL } from "expo-linking"
import { Platform } from "react-native"
import type { DocumentPicker } from "../document-picker"
import { getContentDocuments, isContentUri } from "./content-documents"
import { isFileInDirectory } from "./file-uri"

const EPUB_MIME_TYPE = "application/epub+zip"

const PICKER_OPTIONS =
  Platform.OS === "android"
    ? // A download keeps the MIME type that its server sent, and the picker would copy on the main thread.
      { type: [EPUB_MIME_TYPE, "application/octet-stream"], copyToCacheDirectory: false }
    : { type: [EPUB_MIME_TYPE], copyToCacheDirectory: true }

/** Where iOS puts its copies of picked and received documents. Any other location holds the user's own file. */
function listCopyDirectories(): Directory[] {
  return [new Directory(Paths.cache, "DocumentPicker"), new Directory(Paths.document, "Inbox")]
}

/** Deletes the copies that a terminated import did not release. Runs at startup, before any import begins. */
export async function removeAbandonedDocuments(): Promise<void> {
  // The document that launched the app is one of the copies.
  if (getLinkingURL()?.startsWith("file:")) return
  for (const directory of listCopyDirectories().filter(({ exists }) => exists)) {
    for (const entry of directory.list()) entry.delete()
  }
}

/** The last segment of a content URI can be an opaque id, and a provider may refuse the query for the name. */
async function findDisplayName(uri: string): Promise<string | null> {
  if (!isContentUri(uri)) return null
  return getContentDocuments()
    .getDisplayName(uri)
    .catch(() => null)
}

export const deviceDocumentPicker: DocumentPicker = {
  async pickDocuments() {
    const { assets } = await getDocumentAsync({ ...PICKER_OPTIONS, multiple: true })
    return (assets ?? []).map(({ uri, name, size }) => ({ uri, name, sizeBytes: size ?? new File(uri).size }))
  },

  async describeDocument(uri) {
    const file = new File(uri)
    if (!file.exists) throw new Error("uri does not refer to a readable file")
    return { uri, name: (await findDisplayName(uri)) ?? file.name, sizeBytes: file.size }
  },

  async releaseDocument({ uri }) {
    if (!listCopyDirectories().some((directory) => isFileInDirectory(uri, directory.uri))) return
    const file = new File(uri)
    if (file.exists) file.delete()
  },
}
