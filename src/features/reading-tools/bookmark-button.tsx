import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { Icon } from "@/components/icon"
import { RoundButton } from "@/features/reader/chrome/round-button"
import { useReaderState } from "@/features/reader/reader-context"
import { areControlsVisible } from "@/features/reader/session/reader-store"
import { usePageBookmark } from "./use-bookmarks"

/** A button among the controls. While those are hidden, a bookmarked page shows only the icon. */
export function BookmarkButton(): ReactNode {
  const { t } = useTranslation()
  const isInteractive = useReaderState(areControlsVisible)
  const { isBookmarked, toggleBookmark } = usePageBookmark()
  if (isInteractive) {
    return (
      <RoundButton
        icon={isBookmarked ? "bookmark" : "bookmark-border"}
        tone={isBookmarked ? "accent" : "text"}
        label={t(isBookmarked ? "tools.bookmarks.remove" : "tools.bookmarks.add")}
        onPress={toggleBookmark}
      />
    )
  }
  return (
    isBookmarked && (
      <View
        className="h-11 w-11 items-center justify-center"
        accessible
        role="img"
        aria-label={t("tools.bookmarks.marked")}
      >
        <Icon name="bookmark" tone="accent" />
      </View>
    )
  )
}
