import { useQueryClient } from "@tanstack/react-query"
import { useTranslation } from "react-i18next"
import { create } from "zustand"
import { playSelectionHaptic } from "@/components/haptics"
import { showToast } from "@/components/toast"
import { canUseFont } from "@/domain/entitlement/pro-rules"
import { type Font, SYSTEM_FONT_ID } from "@/domain/fonts/font-catalog"
import { useIsPro } from "@/store/entitlement-queries"
import { useUpdatePreferences } from "@/store/preference-store"
import { useRuntime } from "@/store/runtime-context"
import { startFontDownload } from "./font-download-store"

/** A slow download must not override a choice that the user made after starting it. */
const latestChoiceStore = create<{ fontId: string | null }>(() => ({ fontId: null }))

/**
 * Returns a function that applies a font (null is the system font), after the paywall and the download if it needs
 * them. Without `onRequirePro`, a locked font is ignored.
 */
export function useSelectFont(onRequirePro?: () => Promise<boolean>): (font: Font | null) => void {
  const { t } = useTranslation()
  const runtime = useRuntime()
  const queryClient = useQueryClient()
  const isPro = useIsPro()
  const updatePreferences = useUpdatePreferences()

  async function selectFont(font: Font | null): Promise<void> {
    if (font && !canUseFont(font, isPro) && !(await onRequirePro?.())) return
    const fontId = font?.id ?? SYSTEM_FONT_ID
    latestChoiceStore.setState({ fontId })
    playSelectionHaptic()
    if (font && font.state !== "downloaded") {
      const outcome = await startFontDownload(runtime, queryClient, font)
      if (outcome === "cancelled") return
      if (outcome !== "downloaded") return showToast(t("fonts.downloadFailed", { family: font.family }), "danger")
    }
    if (latestChoiceStore.getState().fontId === fontId) updatePreferences({ fontId })
  }

  return (font) => void selectFont(font)
}
