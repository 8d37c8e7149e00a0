import { router, Stack, useIsFocused } from "expo-router"
import { StatusBar } from "expo-status-bar"
import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { Icon } from "@/components/icon"
import type { Book } from "@/db/book-repository"
import { usePalette } from "@/design/palette-context"
import { DARK_PALETTE } from "@/design/palettes"
import { RenameSheet } from "@/features/library/rename-sheet"
import { useBookMenu } from "@/features/library/use-book-menu"
import { useRuntime } from "@/store/runtime-context"

interface BookDetailHeaderProps {
  book: Book
  /** The header then has no fill and no title, and light icons. */
  isOverHero: boolean
}

/** Configures the navigation header, which lies over the screen's content. */
export function BookDetailHeader({ book, isOverHero }: BookDetailHeaderProps): ReactNode {
  const { t } = useTranslation()
  const palette = usePalette()
  const isFocused = useIsFocused()
  const { Menu } = useRuntime()
  const [bookToRename, setBookToRename] = useState<Book | null>(null)
  const listActions = useBookMenu({ onRename: setBookToRename, onDelete: () => router.dismissTo("/") })
  const actions = listActions(book).filter(({ id }) => id === "rename" || id === "delete")
  const tintColor = isOverHero ? DARK_PALETTE.text : palette.text
  return (
    <>
      {isOverHero && isFocused && <StatusBar style="light" />}
      <Stack.Screen
        options={{
          title: isOverHero ? "" : book.title,
          headerTransparent: true,
          headerStyle: { backgroundColor: isOverHero ? "transparent" : palette.surface },
          headerTintColor: tintColor,
          headerRight: () => (
            <Menu trigger="press" actions={actions} accessibilityLabel={t("bookDetail.moreActions")}>
              <View className="h-11 w-11 items-center justify-center">
                <Icon name="more-horiz" color={tintColor} />
              </View>
            </Menu>
          ),
        }}
      />
      <RenameSheet book={bookToRename} onClose={() => setBookToRename(null)} />
    </>
  )
}
