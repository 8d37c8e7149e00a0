import type { ReactNode } from "react"
import type { SelectionMenuItem } from "@/services/web-view"

/** Where the reading tools attach to the reader. */

export function ToolProvider({ children }: { children: ReactNode }): ReactNode {
  return children
}

export function TopLeadingSlot(): ReactNode {
  return null
}

export function ActionSlot(): ReactNode {
  return null
}

export function BottomSlot(): ReactNode {
  return null
}

export function SheetSlot(): ReactNode {
  return null
}

export function useSelectionMenu(): { items: SelectionMenuItem[]; onSelect: (id: string) => void } {
  return { items: [], onSelect: () => undefined }
}
