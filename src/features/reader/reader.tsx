import { type ReactNode, useEffect, useState } from "react"
import { useTranslation } from "react-i18next"
import { showToast } from "@/components/toast"
import type { Book } from "@/db/book-repository"
import type { BookLocation } from "@/db/reading-repository"
import { getStorageErrorCode } from "@/domain/storage-errors"
import { ToolProvider } from "@/features/reading-tools/tool-provider"
import { useIsPro } from "@/store/entitlement-queries"
import { useRuntime } from "@/store/runtime-context"
import { BookPage } from "./book-page"
import { ReaderBookContext, ReaderSessionContext } from "./reader-context"
import { ReaderOverlays } from "./reader-overlays"
import { ReaderSession } from "./session/reader-session"
import type { OpenedBook } from "./use-opened-book"

interface ReaderProps {
  book: Book
  openedBook: OpenedBook
  /** Opens here instead of at the stored position, with a way back to that. */
  requestedLocation: BookLocation | null
}

export function Reader({ book, openedBook, requestedLocation }: ReaderProps): ReactNode {
  const { t } = useTranslation()
  const runtime = useRuntime()
  const isPro = useIsPro()
  const [session] = useState(() => {
    const createdSession = new ReaderSession(runtime, {
      ...openedBook,
      book,
      isPro,
      onSaveError: (error) => showToast(t(`common.error.${getStorageErrorCode(error)}`), "danger"),
    })
    if (requestedLocation) createdSession.goToLocation(requestedLocation)
    return createdSession
  })

  useEffect(() => session.start(), [session])
  useEffect(() => session.setIsPro(isPro), [session, isPro])

  return (
    <ReaderSessionContext value={session}>
      <ReaderBookContext value={book}>
        <ToolProvider>
          <BookPage uri={openedBook.pageUri} />
          <ReaderOverlays />
        </ToolProvider>
      </ReaderBookContext>
    </ReaderSessionContext>
  )
}
