import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { Button } from "@/components/button"
import type { IconName } from "@/components/icon"
import { Notice } from "@/components/notice"
import type { Book } from "@/db/book-repository"
import { SHADOWS } from "@/design/layout"
import { usePalette } from "@/design/palette-context"
import { EngineAttribution } from "@/features/common/engine-attribution"
import { usePairStatus } from "@/features/language-picker/engine-queries"
import { useIsDownloading } from "./language-downloads"
import { LanguagePair } from "./language-pair"
import { type BookAction, findPairProblem, isActionEnabled, listBookActions } from "./translation-state"
import { TranslationStatus } from "./translation-status"
import { useBookCommands } from "./use-book-commands"

const ACTION_ICONS: Record<BookAction, IconName> = {
  translate: "translate",
  pause: "pause",
  resume: "play-arrow",
  retry: "refresh",
  retryFailed: "refresh",
  retranslate: "replay",
  download: "download",
  cancelWait: "close",
  read: "auto-stories",
  export: "ios-share",
}

/** The languages, the state of the translation and the actions that fit it. */
export function TranslationCard({ book }: { book: Book }): ReactNode {
  const { t } = useTranslation()
  const palette = usePalette()
  const runAction = useBookCommands(book)
  const pairStatus = usePairStatus(book.sourceLang, book.targetLang)
  const pairProblem = findPairProblem(book, pairStatus)
  const actions = listBookActions(book)
  const isDownloading = useIsDownloading(book)

  function renderButton(action: BookAction, variant: "filled" | "tonal" | "outlined"): ReactNode {
    const isLoading = action === "download" && isDownloading
    return (
      <Button
        key={action}
        label={t(isLoading ? "bookDetail.download.running" : `bookDetail.actions.${action}`)}
        icon={ACTION_ICONS[action]}
        variant={variant}
        isDisabled={!isActionEnabled(action, book, pairProblem)}
        isLoading={isLoading}
        style={variant === "filled" ? { width: "100%" } : { flexGrow: 1, minWidth: "45%", maxWidth: "100%" }}
        onPress={() => runAction(action)}
      />
    )
  }

  return (
    <>
      <View
        className="overflow-hidden rounded-3xl border"
        style={{ backgroundColor: palette.surface, borderColor: palette.border, boxShadow: SHADOWS.card }}
      >
        <LanguagePair book={book} />
        <View className="gap-4 p-4">
          <TranslationStatus book={book} pairProblem={pairProblem} needsDownload={pairStatus === "downloadable"} />
          <View className="flex-row flex-wrap gap-2.5">
            {actions.map((action, index) => renderButton(action, index === 0 ? "filled" : "tonal"))}
          </View>
          <EngineAttribution />
        </View>
      </View>
      {book.errorCount > 0 && !actions.includes("retryFailed") && (
        <Notice
          title={t("bookDetail.failedPassages", { count: book.errorCount })}
          message={t("bookDetail.failedPassagesHint")}
        >
          {renderButton("retryFailed", "outlined")}
        </Notice>
      )}
    </>
  )
}
