import { useQuery } from "@tanstack/react-query"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { AppText, type Tone } from "@/components/app-text"
import { Button } from "@/components/button"
import { Sheet } from "@/components/sheet"
import type { InternalTarget } from "@/domain/reading/links"
import { loadNote } from "@/domain/reading/notes"
import { BookText } from "@/features/common/book-text"
import { queryKeys } from "@/store/query-keys"
import { useRuntime } from "@/store/runtime-context"
import { useReaderBook, useReaderSession, useReaderSheet, useReaderState } from "./reader-context"

function NoteText({ text, language, tone }: { text: string; language: string; tone: Tone }): ReactNode {
  return (
    <BookText selectable tone={tone} language={language} style={{ fontSize: 17, lineHeight: 26 }}>
      {text}
    </BookText>
  )
}

function NoteContent({ target }: { target: InternalTarget }): ReactNode {
  const { t } = useTranslation()
  const runtime = useRuntime()
  const session = useReaderSession()
  const { id, sourceLang, targetLang } = useReaderBook()
  const isBilingual = useReaderState((state) => state.mode === "bilingual")
  const { data: passages, isError } = useQuery({
    queryKey: [...queryKeys.getBookKey(id), "note", target],
    queryFn: () => loadNote(runtime, session.outline, target),
    gcTime: 0,
  })

  return (
    <>
      {isError && <AppText tone="danger">{t("common.error.storage_failure")}</AppText>}
      {passages?.map(({ segmentOrder, originalText, translatedText }) => (
        <View key={segmentOrder} className="gap-1">
          {(isBilingual || !translatedText) && <NoteText text={originalText} language={sourceLang} tone="text" />}
          {translatedText && (
            <NoteText text={translatedText} language={targetLang} tone={isBilingual ? "muted" : "text"} />
          )}
        </View>
      ))}
      <Button
        variant="tonal"
        icon="arrow-forward"
        label={t("reader.note.goTo")}
        onPress={() => session.goToLocation(target)}
      />
    </>
  )
}

export function NoteSheet(): ReactNode {
  const { t } = useTranslation()
  const { isOpen, close } = useReaderSheet("note")
  const target = useReaderState((state) => state.noteTarget)
  return (
    <Sheet isOpen={isOpen} onClose={close} title={t("reader.note.title")} size="half">
      {target && <NoteContent target={target} />}
    </Sheet>
  )
}
