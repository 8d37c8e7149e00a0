import { useEffect, useId } from "react"
import { create } from "zustand"

/** iOS refuses to present a modal while a sheet is on screen or still sliding away, so sheets take turns. */
const usePresentedSheetId = create<string | null>(() => null)

function releasePresentation(sheetId: string): void {
  if (usePresentedSheetId.getState() === sheetId) usePresentedSheetId.setState(null)
}

export function useSheetPresentation(isOpen: boolean): { isPresented: boolean; markDismissed: () => void } {
  const sheetId = useId()
  const presentedSheetId = usePresentedSheetId()

  useEffect(() => {
    if (isOpen && usePresentedSheetId.getState() === null) usePresentedSheetId.setState(sheetId)
  }, [isOpen, presentedSheetId, sheetId])

  useEffect(() => () => releasePresentation(sheetId), [sheetId])

  return { isPresented: isOpen && presentedSheetId === sheetId, markDismissed: () => releasePresentation(sheetId) }
}

/** Await this between closing a sheet and opening a modal route. */
export function waitForSheetDismissal(): Promise<void> {
  if (usePresentedSheetId.getState() === null) return Promise.resolve()
  return new Promise((resolve) => {
    const unsubscribe = usePresentedSheetId.subscribe(() => {
      unsubscribe()
      resolve()
    })
  })
}
