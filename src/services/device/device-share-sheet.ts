import { shareAsync } from "expo-sharing"
import type { ShareSheet } from "../share-sheet"

const UNIFORM_TYPE_IDENTIFIERS = {
  "application/epub+zip": "org.idpf.epub-container",
  "text/csv": "public.comma-separated-values-text",
}

export const deviceShareSheet: ShareSheet = {
  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType, UTI: UNIFORM_TYPE_IDENTIFIERS[mimeType] }),
}
