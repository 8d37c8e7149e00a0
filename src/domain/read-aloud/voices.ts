import { getPrimaryLanguage } from "@/epub/language"
import type { Voice } from "@/services/speech"
import type { DomainContext } from "../domain-context"

/** Translation engines name these languages differently from the voices that speak them. */
const VOICE_TAGS: Record<string, string> = { "zh-hans": "zh-cn", "zh-hant": "zh-tw", zh: "zh-cn", no: "nb", tl: "fil" }

export class MissingVoiceError extends Error {
  constructor(readonly language: string) {
    super(`no offline voice for language "${language}"`)
    this.name = "MissingVoiceError"
  }
}

/** Prefers the region that `language` names, then a region of `deviceLanguages`, then the best voice. */
export function findVoice(voices: Voice[], language: string, deviceLanguages: string[]): Voice | undefined {
  const tag = VOICE_TAGS[language.toLowerCase()] ?? language
  const candidates = voices.filter((voice) => getPrimaryLanguage(voice.language) === getPrimaryLanguage(tag))
  const regionalVoices = [tag, ...deviceLanguages].flatMap((preferredTag) =>
    candidates.filter((voice) => voice.language.toLowerCase() === preferredTag.toLowerCase()),
  )
  return regionalVoices[0] ?? candidates[0]
}

/** Interrupts other speech. Rejects with MissingVoiceError when the device has no offline voice for `language`. */
export async function pronounceText(
  { speech, getDeviceLanguages }: Pick<DomainContext, "speech" | "getDeviceLanguages">,
  text: string,
  language: string,
): Promise<void> {
  const voice = findVoice(await speech.getOfflineVoices(), language, getDeviceLanguages())
  if (!voice) throw new MissingVoiceError(language)
  await speech.stopSpeaking()
  await speech.speakText(text, { voice, rate: 1 })
}
