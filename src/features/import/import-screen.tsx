import { router, useFocusEffect, useLocalSearchParams } from "expo-router"
import { type ReactNode, useRef } from "react"
import { useImport } from "./use-import"

/** The target of "Open with". It queues the document and yields to the library, which shows the import. */
export function ImportScreen(): ReactNode {
  const { uri } = useLocalSearchParams<{ uri?: string }>()
  const { importFromUri } = useImport()
  const queuedUri = useRef<string>(undefined)

  useFocusEffect(() => {
    if (uri && uri !== queuedUri.current) importFromUri(uri)
    queuedUri.current = uri
    router.dismissTo("/")
  })

  return null
}
