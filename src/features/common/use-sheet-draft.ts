import { useState } from "react"
import { useTranslation } from "react-i18next"
import { shallow } from "zustand/shallow"
import { waitForSheetDismissal } from "@/components/sheet-presentation"
import { useRuntime } from "@/store/runtime-context"
import { confirmAction } from "./show-alert"

interface SheetDraft<Draft> {
  draft: Draft
  setDraft: (draft: Draft) => void
  /** For the form's Sheet. */
  sheetProps: { isOpen: boolean; onClose: () => void }
}

/**
 * The values of a form in a sheet, reset to `initialDraft` whenever it opens. A swipe that dismisses a sheet cannot be
 * vetoed, so a changed draft outlives the sheet, which returns unless the user confirms discarding it.
 */
export function useSheetDraft<Draft>(isOpen: boolean, initialDraft: Draft, onClose: () => void): SheetDraft<Draft> {
  const { t } = useTranslation()
  const runtime = useRuntime()
  const [draft, setDraft] = useState(initialDraft)
  const [wasOpen, setWasOpen] = useState(isOpen)
  const [isConfirming, setIsConfirming] = useState(false)

  if (isOpen !== wasOpen) {
    setWasOpen(isOpen)
    if (isOpen) setDraft(initialDraft)
  }

  async function confirmDiscard(): Promise<void> {
    setIsConfirming(true)
    await waitForSheetDismissal()
    const isConfirmed = await confirmAction(runtime, {
      title: t("tools.discard.title"),
      confirmLabel: t("tools.discard.confirm"),
      cancelLabel: t("tools.discard.keep"),
      isDestructive: true,
    })
    if (isConfirmed) onClose()
    setIsConfirming(false)
  }

  return {
    draft,
    setDraft,
    sheetProps: {
      isOpen: isOpen && !isConfirming,
      onClose: () => (shallow(draft, initialDraft) ? onClose() : void confirmDiscard()),
    },
  }
}
