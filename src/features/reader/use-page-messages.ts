import { useMutation } from "@tanstack/react-query"
import { useTranslation } from "react-i18next"
import { Linking } from "react-native"
import { showToast } from "@/components/toast"
import { getSegmentId } from "@/db/segment-repository"
import { getPart } from "@/domain/reading/book-outline"
import { resolveLink } from "@/domain/reading/links"
import { retrySegment } from "@/domain/translation/retry-segment"
import { confirmAction } from "@/features/common/show-alert"
import { useRuntime } from "@/store/runtime-context"
import { type PageMessage, parsePageMessage } from "@/webview/page-messages"
import { useReaderBook, useReaderSession } from "./reader-context"
import { showOverlay } from "./session/reader-store"

type MessageOf<Type extends PageMessage["type"]> = Extract<PageMessage, { type: Type }>

/** Handles the messages that need the interface, and passes the others to the session. */
export function usePageMessages(): (json: string) => void {
  const { t } = useTranslation()
  const runtime = useRuntime()
  const session = useReaderSession()
  const bookId = useReaderBook().id

  async function openExternalLink(url: string): Promise<void> {
    const isConfirmed = await confirmAction(runtime, {
      title: t("reader.link.title"),
      message: url,
      confirmLabel: t("reader.link.open"),
    })
    if (isConfirmed) await Linking.openURL(url)
  }

  const { mutate: followLink } = useMutation({
    async mutationFn({ partIndex, href, isNoteReference }: MessageOf<"linkPressed">) {
      const link = await resolveLink(runtime, session.outline, getPart(session.outline, partIndex), href)
      if (link.type === "broken") return showToast(t("reader.link.broken"), "accent")
      if (link.type === "external") return openExternalLink(link.url)
      if (!isNoteReference || !link.target.fragment) return session.goToLocation(link.target)
      session.store.setState({ noteTarget: link.target })
      showOverlay(session.store, "note")
    },
    onError: () => showToast(t("reader.link.broken"), "danger"),
  })

  const { mutate: retryPassage } = useMutation({
    async mutationFn({ partIndex, segmentOrder }: MessageOf<"retryPressed">) {
      const segmentId = getSegmentId(getPart(session.outline, partIndex).chapterId, segmentOrder)
      if (!(await retrySegment(runtime, bookId, segmentId))) showToast(t("reader.retryFailed"), "danger")
    },
  })

  return (json) => {
    const message = parsePageMessage(json)
    if (message.type === "linkPressed") followLink(message)
    else if (message.type === "retryPressed") retryPassage(message)
    else session.handleMessage(message)
  }
}
