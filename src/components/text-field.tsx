import { type ReactNode, useState } from "react"
import { TextInput, type TextInputProps, View } from "react-native"
import { usePalette } from "@/design/palette-context"
import { AppText } from "./app-text"

interface TextFieldProps extends Omit<TextInputProps, "onFocus" | "onBlur"> {
  label: string
  errorMessage?: string
}

export function TextField({ label, errorMessage, style, ...inputProps }: TextFieldProps): ReactNode {
  const palette = usePalette()
  const [isFocused, setIsFocused] = useState(false)
  const idleBorderColor = isFocused ? palette.accent : palette.border
  return (
    <View className="gap-1.5">
      <AppText variant="small" tone="muted" weight="600">
        {label}
      </AppText>
      <TextInput
        className="min-h-12 rounded-2xl border px-4 py-3"
        style={[
          {
            color: palette.text,
            backgroundColor: palette.surface,
            borderColor: errorMessage ? palette.danger : idleBorderColor,
            fontSize: 16,
          },
          style,
        ]}
        aria-label={label}
        placeholderTextColor={palette.muted}
        selectionColor={palette.accent}
        keyboardAppearance={palette.isDark ? "dark" : "light"}
        textAlignVertical={inputProps.multiline ? "top" : "center"}
        maxFontSizeMultiplier={1.8}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
      {errorMessage && (
        <AppText role="alert" variant="small" tone="danger">
          {errorMessage}
        </AppText>
      )}
    </View>
  )
}
