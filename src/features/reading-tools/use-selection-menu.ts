import { setStringAsync } from "expo-clipboard"
import { useTranslation } from "react-i18next"
import { showToast } from "@/components/toast"
import { normalizeSelectedText } from "@/domain/words/word-lookup"
import { useReaderSession } from "@/features/reader/reader-context"
import { showOverlay } from "@/features/reader/session/reader-store"
import type { SelectionMenuItem } from "@/services/web-view"
import { useTools } from "./tool-context"

/** The items that replace the system's menu for text selected on the page. */
export function useSelectionMenu(): { items: SelectionMenuItem[]; onSelect: (id: string) => void } {
  const { t } = useTranslation()
  const session = useReaderSession()
  const { store } = useTools()

  function handleSelect(id: string): void {
    const { selection } = session.store.getState()
    if (!selection) return
    session.postMessage({ type: "clearSelection" })
    if (id === "word" || id === "passage") {
      store.setState({ selection: { ...selection, text: normalizeSelectedText(selection.text) } })
      showOverlay(session.store, id)
    } else {
      setStringAsync(selection.text).then(
        () => showToast(t("tools.selection.copied")),
        () => showToast(t("common.error.storage_failure"), "danger"),
      )
    }
  }

  return {
    items: [
      { id: "word", label: t("tools.selection.translate") },
      { id: "passage", label: t("tools.passage.title") },
      { id: "copy", label: t("tools.selection.copy") },
    ],
    onSelect: handleSelect,
  }
}
