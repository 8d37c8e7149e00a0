import { useMutation } from "@tanstack/react-query"
import { useTranslation } from "react-i18next"
import { Platform } from "react-native"
import { MissingVoiceError, pronounceText } from "@/domain/read-aloud/voices"
import { useLanguageName } from "@/i18n/language-names"
import { useRuntime } from "@/store/runtime-context"
import { showMessage } from "./show-alert"

export function useSpeechErrorAlert(): (error: unknown) => void {
  const { t } = useTranslation()
  const runtime = useRuntime()
  const getLanguageName = useLanguageName()

  function describeError(error: unknown): { title: string; message: string } {
    if (!(error instanceof MissingVoiceError)) {
      return { title: t("tools.speech.failedTitle"), message: t("tools.speech.failedMessage") }
    }
    return {
      title: t("tools.speech.missingVoice", { language: getLanguageName(error.language) }),
      message: Platform.OS === "ios" ? t("tools.speech.installOnIos") : t("tools.speech.installOnAndroid"),
    }
  }

  return (error) => void showMessage(runtime, describeError(error))
}

export function usePronounce(): (text: string, language: string) => void {
  const runtime = useRuntime()
  const { mutate } = useMutation({
    mutationFn: ({ text, language }: { text: string; language: string }) => pronounceText(runtime, text, language),
    onError: useSpeechErrorAlert(),
  })
  return (text, language) => mutate({ text, language })
}
