import { requireNativeModule } from "expo"

/** The API of modules/content-documents, which exists on Android only. */
interface ContentDocumentsModule {
  getDisplayName(contentUri: string): Promise<string | null>
  /** Reads to the end of the stream. expo-file-system copies the descriptor's size, which is 0 for a pipe. */
  copyContent(contentUri: string, destinationUri: string): Promise<void>
}

export function isContentUri(uri: string): boolean {
  return uri.startsWith("content:")
}

export function getContentDocuments(): ContentDocumentsModule {
  return requireNativeModule<ContentDocumentsModule>("ContentDocuments")
}
