import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView, StyleSheet, View } from "react-native"
import Animated, { FadeIn, FadeOut } from "react-native-reanimated"
import { AppText } from "@/components/app-text"
import { BookCover } from "@/components/book-cover"
import { Button } from "@/components/button"
import { getPart, getPartStart } from "@/domain/reading/book-outline"
import { useCoverUri } from "@/features/common/use-cover-uri"
import { RoundButton } from "./chrome/round-button"
import { LeaveButton } from "./leave-button"
import { useReaderBook, useReaderSession } from "./reader-context"
import { showOverlay } from "./session/reader-store"
import { useReaderLayout } from "./use-reader-layout"
import { useReaderTheme } from "./use-reader-theme"

/** What a turn past the last page shows. */
export function FinishedPage(): ReactNode {
  const { t } = useTranslation()
  const session = useReaderSession()
  const book = useReaderBook()
  const coverUri = useCoverUri(book)
  const theme = useReaderTheme()
  const { isCompact, controlInsets } = useReaderLayout()

  return (
    <Animated.View
      accessibilityViewIsModal
      entering={FadeIn}
      exiting={FadeOut.duration(150)}
      style={[StyleSheet.absoluteFill, { backgroundColor: theme.page }]}
    >
      <ScrollView
        contentContainerClassName="grow items-center justify-center px-8"
        contentContainerStyle={{
          flexDirection: isCompact ? "row" : "column",
          gap: isCompact ? 48 : 32,
          paddingVertical: isCompact ? 16 : 72,
        }}
      >
        <BookCover title={book.title} author={book.author} imageUri={coverUri} width={148} hasShadow />
        <View className="w-full max-w-72 gap-6">
          <View className="gap-2">
            <AppText className="text-center" role="heading" variant="display">
              {t("reader.finished.title")}
            </AppText>
            <AppText className="text-center" tone="muted" numberOfLines={4}>
              {t("reader.finished.message", { title: book.title })}
            </AppText>
          </View>
          <View className="gap-2">
            <LeaveButton variant="filled" />
            <Button
              variant="text"
              label={t("reader.finished.restart")}
              onPress={() => session.goToLocation(getPartStart(getPart(session.outline, 0)))}
            />
          </View>
        </View>
      </ScrollView>
      <View className="absolute" style={{ top: controlInsets.top, left: controlInsets.left }}>
        <RoundButton
          icon="arrow-back"
          label={t("reader.previousPage")}
          onPress={() => showOverlay(session.store, "none")}
        />
      </View>
    </Animated.View>
  )
}
