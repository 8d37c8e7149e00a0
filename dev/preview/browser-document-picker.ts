import { getDocumentAsync } from "expo-document-picker"
import type { DocumentPicker } from "@/services/document-picker"

export const browserDocumentPicker: DocumentPicker = {
  async pickDocuments() {
    const { assets } = await getDocumentAsync({ type: ".epub", multiple: true, base64: false })
    return (assets ?? []).map(({ uri, name, size }) => ({ uri, name, sizeBytes: size ?? 0 }))
  },
  async describeDocument(uri) {
    const { size } = await (await fetch(uri)).blob()
    return { uri, name: decodeURIComponent(uri.split("/").pop() ?? ""), sizeBytes: size }
  },
  releaseDocument: async ({ uri }) => URL.revokeObjectURL(uri),
}
