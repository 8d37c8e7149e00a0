import { type UseQueryResult, useMutation, useQuery } from "@tanstack/react-query"
import { type ReactNode, useEffect, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { AppText } from "@/components/app-text"
import { Badge } from "@/components/badge"
import { Button } from "@/components/button"
import { LoadingIndicator } from "@/components/loading-indicator"
import { Sheet } from "@/components/sheet"
import type { PassageLocation } from "@/db/passage-repository"
import { loadPassage, type Passage, revertPassage } from "@/domain/passages/passage"
import { BookText } from "@/features/common/book-text"
import { EngineAttribution } from "@/features/common/engine-attribution"
import { confirmAction } from "@/features/common/show-alert"
import { suppressErrorToast, WriteError } from "@/features/common/write-error"
import { useRequirePro } from "@/features/paywall/use-require-pro"
import { useReaderBook, useReaderSheet } from "@/features/reader/reader-context"
import { useLanguageName } from "@/i18n/language-names"
import { useRuntime } from "@/store/runtime-context"
import { MissingContentNotice } from "./missing-content-notice"
import { PassageEditor } from "./passage-editor"

function usePassage(location: PassageLocation, isEnabled: boolean): UseQueryResult<Passage> {
  const runtime = useRuntime()
  const { id: bookId } = useReaderBook()
  const query = useQuery({
    queryKey: ["passage", bookId, location],
    queryFn: () => loadPassage(runtime, bookId, location),
    enabled: isEnabled,
    gcTime: 0,
  })
  const { data: passage, refetch } = query
  useEffect(
    () =>
      runtime.events.subscribe((event) => {
        const isChanged = event.type === "segmentsChanged" && passage && event.segmentIds.includes(passage.id)
        if (isChanged || event.type === "entitlementChanged") void refetch()
      }),
    [runtime, passage, refetch],
  )
  return query
}

interface PassageSectionProps {
  label: string
  language: string
  text: string | null
  badge?: ReactNode
  /** Shown when `text` is null. */
  children: ReactNode
}

function PassageSection({ label, language, text, badge, children }: PassageSectionProps): ReactNode {
  const languageName = useLanguageName()(language)
  return (
    <View className="gap-1.5">
      <View className="min-h-6 flex-row items-center justify-between gap-2">
        <AppText className="shrink" variant="small" tone="muted" weight="600">
          {label} · {languageName}
        </AppText>
        {badge}
      </View>
      {text === null ? (
        children
      ) : (
        <BookText selectable language={language} style={{ fontSize: 17, lineHeight: 26 }}>
          {text}
        </BookText>
      )}
    </View>
  )
}

function RevertButton({ location }: { location: PassageLocation }): ReactNode {
  const { t } = useTranslation()
  const runtime = useRuntime()
  const { id: bookId } = useReaderBook()
  const revert = useMutation({
    async mutationFn() {
      const isConfirmed = await confirmAction(runtime, {
        title: t("tools.passage.revertTitle"),
        message: t("tools.passage.revertMessage"),
        confirmLabel: t("tools.passage.revert"),
        isDestructive: true,
      })
      if (isConfirmed) await revertPassage(runtime, bookId, location)
    },
    onError: suppressErrorToast,
  })
  return (
    <>
      <Button variant="outlined" icon="undo" label={t("tools.passage.revert")} onPress={() => revert.mutate()} />
      <WriteError error={revert.error} />
    </>
  )
}

function PassageDetails({ passage, location }: { passage: Passage; location: PassageLocation }): ReactNode {
  const { t } = useTranslation()
  const { sourceLang, targetLang } = useReaderBook()
  const sheet = useReaderSheet("passage")
  const requirePro = useRequirePro()

  async function unlockOriginal(): Promise<void> {
    sheet.close()
    await requirePro("bilingual")
    sheet.open()
  }

  return (
    <>
      <PassageSection
        label={t("common.mode.translation")}
        language={targetLang}
        text={passage.translation}
        badge={passage.isEdited && <Badge label={t("tools.passage.edited")} tone="accent" icon="edit" />}
      >
        <AppText tone="muted">
          {t(passage.state === "error" ? "tools.passage.failed" : "tools.passage.pending")}
        </AppText>
      </PassageSection>
      <PassageSection label={t("tools.passage.original")} language={sourceLang} text={passage.original}>
        <MissingContentNotice icon="lock" message={t("tools.passage.locked")}>
          <Button variant="tonal" label={t("tools.passage.unlock")} onPress={() => void unlockOriginal()} />
        </MissingContentNotice>
      </PassageSection>
      {passage.isEdited && <RevertButton location={location} />}
      <EngineAttribution />
    </>
  )
}

export function PassageSheet({ location }: { location: PassageLocation }): ReactNode {
  const { t } = useTranslation()
  const { isOpen, close } = useReaderSheet("passage")
  const [isEditing, setIsEditing] = useState(false)
  const { data: passage, isPending, refetch } = usePassage(location, isOpen)
  return (
    <>
      <Sheet
        isOpen={isOpen && !isEditing}
        onClose={close}
        title={t("tools.passage.title")}
        headerTrailing={
          passage && (
            <Button variant="text" icon="edit" label={t("tools.passage.edit")} onPress={() => setIsEditing(true)} />
          )
        }
      >
        {passage && <PassageDetails passage={passage} location={location} />}
        {isPending && <LoadingIndicator />}
        {!passage && !isPending && (
          <MissingContentNotice icon="error-outline" message={t("common.error.storage_failure")}>
            <Button variant="tonal" label={t("common.retry")} onPress={() => void refetch()} />
          </MissingContentNotice>
        )}
      </Sheet>
      {passage && (
        <PassageEditor isOpen={isEditing} passage={passage} location={location} onClose={() => setIsEditing(false)} />
      )}
    </>
  )
}
