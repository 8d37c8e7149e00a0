import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { AppText } from "@/components/app-text"
import { TextField } from "@/components/text-field"
import { Touchable } from "@/components/touchable"
import type { Book } from "@/db/book-repository"
import { usePalette } from "@/design/palette-context"
import { MAX_TERM_LENGTH, type TermErrorCode, type TermErrors } from "@/domain/glossary/glossary-terms"
import { getDirectionStyle } from "@/features/common/book-text"
import { useLanguageName } from "@/i18n/language-names"

/** `targetText` survives a switch to "keep unchanged" and back. */
export interface TermValues {
  sourceText: string
  targetText: string
  isKept: boolean
}

/** Names are not in the keyboard's dictionary, and their case matters. */
const INPUT_PROPS = { autoCorrect: false, autoCapitalize: "none", enterKeyHint: "done" } as const

function RuleChip({
  label,
  isSelected,
  onPress,
}: {
  label: string
  isSelected: boolean
  onPress: () => void
}): ReactNode {
  const palette = usePalette()
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      className="min-h-11 flex-1 items-center justify-center rounded-2xl border px-2 py-1"
      style={{
        backgroundColor: isSelected ? palette.selected : palette.surface,
        borderColor: isSelected ? palette.accent : palette.surface,
      }}
      onPress={onPress}
    >
      <AppText className="text-center" variant="small" weight="600" tone={isSelected ? "accent" : "muted"}>
        {label}
      </AppText>
    </Touchable>
  )
}

interface TermFieldsProps {
  book: Book
  values: TermValues
  errors: TermErrors
  /** Of the passages that contain `values.sourceText`; undefined while unknown. */
  passageCount: number | undefined
  onChange: (values: TermValues) => void
  onSubmit: () => void
}

export function TermFields({ book, values, errors, passageCount, onChange, onSubmit }: TermFieldsProps): ReactNode {
  const { t } = useTranslation()
  const getLanguageName = useLanguageName()
  const describeError = (code?: TermErrorCode): string | undefined =>
    code && t(`tools.glossary.error.${code}`, { maxLength: MAX_TERM_LENGTH })

  function describeOccurrences(): string {
    if (passageCount === undefined) return t("tools.glossary.sourceHint")
    return passageCount === 0 ? t("tools.glossary.notFound") : t("tools.glossary.passageCount", { count: passageCount })
  }

  return (
    <>
      <View className="gap-1.5">
        <TextField
          {...INPUT_PROPS}
          label={`${t("tools.glossary.term")} · ${getLanguageName(book.sourceLang)}`}
          value={values.sourceText}
          errorMessage={describeError(errors.sourceText)}
          autoFocus={values.sourceText === ""}
          style={getDirectionStyle(book.sourceLang)}
          onChangeText={(sourceText) => onChange({ ...values, sourceText })}
        />
        {!errors.sourceText && (
          <AppText variant="small" tone="muted">
            {describeOccurrences()}
          </AppText>
        )}
      </View>
      <View role="radiogroup" className="flex-row gap-2">
        {[false, true].map((isKept) => (
          <RuleChip
            key={String(isKept)}
            label={t(isKept ? "tools.glossary.keep" : "tools.glossary.translateAs")}
            isSelected={values.isKept === isKept}
            onPress={() => onChange({ ...values, isKept })}
          />
        ))}
      </View>
      {!values.isKept && (
        <TextField
          {...INPUT_PROPS}
          label={`${t("common.mode.translation")} · ${getLanguageName(book.targetLang)}`}
          value={values.targetText}
          errorMessage={describeError(errors.targetText)}
          style={getDirectionStyle(book.targetLang)}
          onChangeText={(targetText) => onChange({ ...values, targetText })}
          onSubmitEditing={onSubmit}
        />
      )}
    </>
  )
}
