import { useMutation } from "@tanstack/react-query"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView, useWindowDimensions, View } from "react-native"
import { AppText } from "@/components/app-text"
import { Button } from "@/components/button"
import { playSuccessHaptic } from "@/components/haptics"
import { Sheet } from "@/components/sheet"
import { TextField } from "@/components/text-field"
import type { PassageLocation } from "@/db/passage-repository"
import { editPassage, type Passage } from "@/domain/passages/passage"
import { BookText, getDirectionStyle } from "@/features/common/book-text"
import { useSheetDraft } from "@/features/common/use-sheet-draft"
import { suppressErrorToast, WriteError } from "@/features/common/write-error"
import { useReaderBook } from "@/features/reader/reader-context"
import { useRuntime } from "@/store/runtime-context"

/** The field scrolls its own text, and ends above the keyboard, so the caret stays visible. */
const FIELD_HEIGHT_RATIO = 0.3

interface PassageEditorProps {
  isOpen: boolean
  passage: Passage
  location: PassageLocation
  onClose: () => void
}

export function PassageEditor({ isOpen, passage, location, onClose }: PassageEditorProps): ReactNode {
  const { t } = useTranslation()
  const runtime = useRuntime()
  const { id: bookId, sourceLang, targetLang } = useReaderBook()
  const fieldHeight = useWindowDimensions().height * FIELD_HEIGHT_RATIO
  const { draft, setDraft, sheetProps } = useSheetDraft(isOpen, passage.translation ?? "", onClose)
  const isBlank = draft.trim() === ""
  const save = useMutation({
    mutationFn: () => editPassage(runtime, bookId, location, draft),
    onSuccess() {
      playSuccessHaptic()
      onClose()
    },
    onError: suppressErrorToast,
  })

  return (
    <Sheet
      {...sheetProps}
      size="full"
      title={t("tools.passage.edit")}
      headerTrailing={
        <Button variant="text" label={t("common.save")} isDisabled={isBlank} onPress={() => save.mutate()} />
      }
    >
      <ScrollView
        contentContainerClassName="gap-4 px-5 pb-8 pt-2"
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        nestedScrollEnabled
      >
        <WriteError error={save.error} />
        <TextField
          label={t("common.mode.translation")}
          value={draft}
          onChangeText={setDraft}
          errorMessage={isBlank && passage.translation !== null ? t("tools.passage.blank") : undefined}
          style={[getDirectionStyle(targetLang), { height: fieldHeight, lineHeight: 24 }]}
          multiline
          autoFocus
        />
        {passage.original !== null && (
          <View className="gap-1.5">
            <AppText variant="small" tone="muted" weight="600">
              {t("tools.passage.original")}
            </AppText>
            <BookText selectable language={sourceLang}>
              {passage.original}
            </BookText>
          </View>
        )}
        <AppText variant="small" tone="muted">
          {t("tools.passage.editHint")}
        </AppText>
      </ScrollView>
    </Sheet>
  )
}
