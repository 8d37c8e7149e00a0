import { useMutation } from "@tanstack/react-query"
import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { AppText } from "@/components/app-text"
import { Icon } from "@/components/icon"
import { waitForSheetDismissal } from "@/components/sheet-presentation"
import { Touchable } from "@/components/touchable"
import type { Book } from "@/db/book-repository"
import { usePalette } from "@/design/palette-context"
import { changeBookLanguages, type LanguageChanges, wouldDiscardWork } from "@/domain/translation/book-languages"
import { confirmAction } from "@/features/common/show-alert"
import { LanguagePicker } from "@/features/language-picker/language-picker"
import { useLanguageName } from "@/i18n/language-names"
import { useRuntime } from "@/store/runtime-context"

function useChangeLanguages(bookId: string): (changes: LanguageChanges) => void {
  const { t } = useTranslation()
  const runtime = useRuntime()
  return useMutation({
    async mutationFn(changes: LanguageChanges) {
      if (await wouldDiscardWork(runtime, bookId, changes)) {
        await waitForSheetDismissal()
        const isConfirmed = await confirmAction(runtime, {
          title: t("bookDetail.changeLanguage.title"),
          message: t(`bookDetail.changeLanguage.${changes.targetLang ? "targetMessage" : "sourceMessage"}`),
          confirmLabel: t("bookDetail.changeLanguage.confirm"),
          isDestructive: true,
        })
        if (!isConfirmed) return
      }
      await changeBookLanguages(runtime, bookId, changes)
    },
  }).mutate
}

interface LanguageButtonProps {
  label: string
  tag: string
  isDetected?: boolean
  onPress: () => void
}

function LanguageButton({ label, tag, isDetected = false, onPress }: LanguageButtonProps): ReactNode {
  const { t } = useTranslation()
  const name = useLanguageName()(tag)
  const caption = isDetected ? `${label} · ${t("bookDetail.languages.detected")}` : label
  return (
    <Touchable className="flex-1 items-center px-2 py-3" aria-label={`${caption}: ${name}`} onPress={onPress}>
      <AppText className="text-center" variant="caption" tone="muted" weight="600">
        {caption}
      </AppText>
      <View className="max-w-full flex-row items-center pl-2">
        <AppText className="shrink text-center" tone="accent" weight="700">
          {name}
        </AppText>
        <Icon name="arrow-drop-down" size={20} tone="accent" />
      </View>
    </Touchable>
  )
}

export function LanguagePair({ book }: { book: Book }): ReactNode {
  const { t } = useTranslation()
  const palette = usePalette()
  const changeLanguages = useChangeLanguages(book.id)
  const [openPicker, setOpenPicker] = useState<"source" | "target" | null>(null)
  const { sourceLang, targetLang } = book
  return (
    <View className="flex-row border-b" style={{ borderColor: palette.separator }}>
      <LanguageButton
        label={t("bookDetail.languages.from")}
        tag={sourceLang}
        isDetected={book.sourceLangDetected}
        onPress={() => setOpenPicker("source")}
      />
      <View className="justify-center">
        <Icon name="arrow-forward" size={18} tone="muted" />
      </View>
      <LanguageButton label={t("bookDetail.languages.to")} tag={targetLang} onPress={() => setOpenPicker("target")} />
      <LanguagePicker
        isOpen={openPicker === "source"}
        title={t("bookDetail.languages.sourceTitle")}
        selectedTag={sourceLang}
        counterpart={{ targetLang }}
        onSelect={(tag) => changeLanguages({ sourceLang: tag })}
        onClose={() => setOpenPicker(null)}
      />
      <LanguagePicker
        isOpen={openPicker === "target"}
        title={t("bookDetail.languages.targetTitle")}
        selectedTag={targetLang}
        counterpart={sourceLang === "und" ? undefined : { sourceLang }}
        onSelect={(tag) => changeLanguages({ targetLang: tag })}
        onClose={() => setOpenPicker(null)}
      />
    </View>
  )
}
