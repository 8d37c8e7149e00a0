import { getDocumentAsync } from "expo-document-picker"
import { Directory, File, Paths } from "expo-file-system"
import { Platform } from "react-native"
import type { DocumentPicker } from "../document-picker"
import { isFileInDirectory } from "./file-uri"

const EPUB_MIME_TYPE = "application/epub+zip"

const PICKER_OPTIONS =
  Platform.OS === "android"
    ? // A download keeps the MIME type that its server sent, and the picker would copy on the main thread.
      { type: [EPUB_MIME_TYPE, "application/octet-stream"], copyToCacheDirectory: false }
    : { type: [EPUB_MIME_TYPE], copyToCacheDirectory: true }

export const deviceDocumentPicker: DocumentPicker = {
  async pickDocuments() {
    const { assets } = await getDocumentAsync({ ...PICKER_OPTIONS, multiple: true })
    return (assets ?? []).map(({ uri, name, size }) => ({ uri, name, sizeBytes: size ?? new File(uri).size }))
  },

  async describeDocument(uri) {
    const file = new File(uri)
    if (!file.exists) throw new Error("uri does not refer to a readable file")
    return { uri, name: file.name, sizeBytes: file.size }
  },

  async releaseDocument({ uri }) {
    // Any other location holds the user's own file.
    const copyDirectories = [new Directory(Paths.cache, "DocumentPicker"), new Directory(Paths.document, "Inbox")]
    if (!copyDirectories.some((directory) => isFileInDirectory(uri, directory.uri))) return
    const file = new File(uri)
    if (file.exists) file.delete()
  },
}
