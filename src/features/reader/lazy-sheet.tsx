import { type ReactNode, useState } from "react"
import { useReaderSheet } from "./reader-context"
import type { ReaderSheet } from "./session/reader-store"

/** Mounts `children` when `sheet` first opens. They then stay mounted, for the closing animation and their state. */
export function LazySheet({ sheet, children }: { sheet: ReaderSheet; children: ReactNode }): ReactNode {
  const { isOpen } = useReaderSheet(sheet)
  const [hasOpened, setHasOpened] = useState(false)
  if (isOpen && !hasOpened) setHasOpened(true)
  return hasOpened && children
}
