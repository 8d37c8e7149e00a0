import { useMutation } from "@tanstack/react-query"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { Button } from "@/components/button"
import { playSelectionHaptic } from "@/components/haptics"
import { IconButton } from "@/components/icon-button"
import { Sheet } from "@/components/sheet"
import { deleteSavedWord } from "@/db/word-repository"
import { usePalette } from "@/design/palette-context"
import { MAX_TERM_LENGTH, suggestTerm } from "@/domain/glossary/glossary-terms"
import { splitSentence } from "@/domain/search/excerpts"
import { saveWord } from "@/domain/words/save-word"
import { getLookupDirection, type WordSelection } from "@/domain/words/word-lookup"
import { BookText, ExcerptText } from "@/features/common/book-text"
import { EngineAttribution } from "@/features/common/engine-attribution"
import { usePronounce } from "@/features/common/use-speech"
import { suppressErrorToast, WriteError } from "@/features/common/write-error"
import { useReaderBook, useReaderSheet } from "@/features/reader/reader-context"
import { useRefreshSavedWords, useSavedWords } from "@/features/words/word-queries"
import { useLanguagePairName } from "@/i18n/language-names"
import { useRuntime } from "@/store/runtime-context"
import { LookupStatus, useLookup } from "./lookup-status"
import { useTools } from "./tool-context"

/** A longer text is set as a paragraph and not as a headword. */
const MAX_HEADWORD_LENGTH = 40

function SpokenText({ text, language, tone }: { text: string; language: string; tone: "text" | "accent" }): ReactNode {
  const { t } = useTranslation()
  const palette = usePalette()
  const pronounce = usePronounce()
  const isHeadword = text.length <= MAX_HEADWORD_LENGTH
  return (
    <View className="flex-row items-center gap-3">
      <BookText
        className="flex-1"
        selectable
        language={language}
        tone={tone}
        style={isHeadword && { fontSize: 24, lineHeight: 32, fontWeight: "600" }}
      >
        {text}
      </BookText>
      <IconButton
        icon="volume-up"
        tone={tone}
        label={t("tools.word.pronounce", { text })}
        style={{ backgroundColor: palette.surface }}
        onPress={() => pronounce(text, language)}
      />
    </View>
  )
}

function WordActions({ selection, translation }: { selection: WordSelection; translation: string | null }): ReactNode {
  const { t } = useTranslation()
  const runtime = useRuntime()
  const book = useReaderBook()
  const { store } = useTools()
  const termSheet = useReaderSheet("term")
  const savedWord = useSavedWords().data?.find(
    (word) => word.text === selection.text && word.sentence === selection.sentence && word.translation === translation,
  )
  const toggleSaved = useMutation({
    mutationFn: (shownTranslation: string) =>
      savedWord
        ? deleteSavedWord(runtime.database, savedWord.id)
        : saveWord(runtime, book, selection, shownTranslation),
    onMutate: playSelectionHaptic,
    onSuccess: useRefreshSavedWords(),
    onError: suppressErrorToast,
  })
  const openTerm = useMutation({
    mutationFn: () => suggestTerm(runtime, book.id, selection, translation),
    onSuccess(termDraft) {
      store.setState({ termDraft })
      termSheet.open()
    },
    onError: suppressErrorToast,
  })

  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant={savedWord ? "tonal" : "filled"}
          icon={savedWord ? "check" : "add"}
          label={t(savedWord ? "tools.word.saved" : "tools.word.save")}
          isDisabled={translation === null}
          style={{ flexGrow: 1 }}
          onPress={() => translation !== null && toggleSaved.mutate(translation)}
        />
        {selection.text.length <= MAX_TERM_LENGTH && (
          <Button
            variant="outlined"
            label={t("tools.word.addToGlossary")}
            style={{ flexGrow: 1 }}
            onPress={() => openTerm.mutate()}
          />
        )}
      </View>
      <WriteError error={toggleSaved.error ?? openTerm.error} />
    </>
  )
}

function WordDetails({ selection }: { selection: WordSelection }): ReactNode {
  const palette = usePalette()
  const { text, sentence, side } = selection
  const { sourceLang, targetLang } = getLookupDirection(useReaderBook(), side)
  const lookup = useLookup(selection)
  const translation = lookup.data?.status === "translated" ? lookup.data.translation : null
  return (
    <>
      <View className="gap-2">
        <SpokenText text={text} language={sourceLang} tone="text" />
        {translation === null ? (
          <LookupStatus lookup={lookup} sourceLang={sourceLang} targetLang={targetLang} />
        ) : (
          <SpokenText text={translation} language={targetLang} tone="accent" />
        )}
      </View>
      {sentence.length > text.length && (
        <View className="border-l-[3px] pl-3" style={{ borderColor: palette.border }}>
          <ExcerptText language={sourceLang} excerpt={splitSentence(sentence, text)} numberOfLines={6} />
        </View>
      )}
      <WordActions selection={selection} translation={translation} />
      <EngineAttribution />
    </>
  )
}

export function WordSheet({ selection }: { selection: WordSelection }): ReactNode {
  const { isOpen, close } = useReaderSheet("word")
  const getPairName = useLanguagePairName()
  const direction = getLookupDirection(useReaderBook(), selection.side)
  return (
    <Sheet isOpen={isOpen} onClose={close} title={getPairName(direction)}>
      <WordDetails selection={selection} />
    </Sheet>
  )
}
