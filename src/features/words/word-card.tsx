import { useMutation } from "@tanstack/react-query"
import { useRouter } from "expo-router"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { AppText } from "@/components/app-text"
import { Icon } from "@/components/icon"
import { IconButton } from "@/components/icon-button"
import { Touchable } from "@/components/touchable"
import { deleteSavedWord, type SavedWord } from "@/db/word-repository"
import { usePalette } from "@/design/palette-context"
import { splitSentence } from "@/domain/search/excerpts"
import { BookText, ExcerptText } from "@/features/common/book-text"
import { confirmDeletion } from "@/features/common/show-alert"
import { usePronounce } from "@/features/common/use-speech"
import { useRuntime } from "@/store/runtime-context"
import { useRefreshSavedWords } from "./word-queries"

function useDeleteWord(): (word: SavedWord) => void {
  const { t } = useTranslation()
  const runtime = useRuntime()
  return useMutation({
    async mutationFn({ id, text }: SavedWord) {
      const isConfirmed = await confirmDeletion(runtime, {
        title: t("tools.words.deleteTitle"),
        message: text,
      })
      if (isConfirmed) await deleteSavedWord(runtime.database, id)
    },
    onSuccess: useRefreshSavedWords(),
  }).mutate
}

function PassageLink({ word: { bookId, bookTitle, spineIndex, segmentOrder } }: { word: SavedWord }): ReactNode {
  const { t } = useTranslation()
  const router = useRouter()
  const tone = bookId === null ? "muted" : "accent"
  return (
    <Touchable
      className="min-h-11 shrink flex-row items-center gap-2 rounded-full px-2"
      aria-label={bookId === null ? undefined : t("tools.words.openPassage", { title: bookTitle })}
      disabled={bookId === null}
      onPress={() =>
        bookId && router.navigate({ pathname: "/book/[bookId]/read", params: { bookId, spineIndex, segmentOrder } })
      }
    >
      <Icon name="menu-book" size={16} tone={tone} />
      <AppText className="shrink" variant="small" weight="600" tone={tone} numberOfLines={1}>
        {bookId === null ? t("tools.words.deletedBook", { title: bookTitle }) : bookTitle}
      </AppText>
      {bookId !== null && <Icon name="chevron-right" size={18} tone={tone} />}
    </Touchable>
  )
}

export function WordCard({ word }: { word: SavedWord }): ReactNode {
  const { t } = useTranslation()
  const palette = usePalette()
  const pronounce = usePronounce()
  const deleteWord = useDeleteWord()
  const { text, textLang, translation, translationLang, sentence } = word
  return (
    <View
      role="listitem"
      className="grow justify-between rounded-3xl border px-2 pb-1 pt-3"
      style={{ backgroundColor: palette.surface, borderColor: palette.border }}
    >
      <View className="flex-row items-start gap-2 pl-2">
        <View className="flex-1 pt-0.5">
          <BookText language={textLang} variant="heading" numberOfLines={3}>
            {text}
          </BookText>
          <BookText language={translationLang} numberOfLines={3}>
            {translation}
          </BookText>
        </View>
        <IconButton
          icon="volume-up"
          tone="accent"
          label={t("tools.word.pronounce", { text })}
          onPress={() => pronounce(text, textLang)}
        />
      </View>
      {sentence.length > text.length && (
        <ExcerptText
          className="grow px-2 pt-2"
          variant="small"
          language={textLang}
          excerpt={splitSentence(sentence, text)}
        />
      )}
      <View className="flex-row items-center justify-between gap-2">
        <PassageLink word={word} />
        <IconButton
          icon="delete-outline"
          tone="muted"
          label={t("tools.words.delete", { text })}
          onPress={() => deleteWord(word)}
        />
      </View>
    </View>
  )
}
