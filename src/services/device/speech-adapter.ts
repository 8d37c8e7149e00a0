import type { Speech, SpeechOptions, Voice } from "../speech"

export interface RankedVoice extends Voice {
  /** Higher is better. */
  quality: number
}

interface UtteranceOptions extends SpeechOptions {
  onDone: () => void
  onStopped: () => void
  onError: (error: Error) => void
}

interface Synthesizer {
  maxInputLength: number
  listOfflineVoices(): Promise<RankedVoice[]>
  startUtterance(text: string, options: UtteranceOptions): void
  stopUtterances(): Promise<void>
}

type SpeechOutcome = "finished" | "stopped"

/** From worst to best. The novelty and Eloquence voices match none of them. */
const APPLE_VOICE_TIERS = [/^com\.apple\.(voice|ttsbundle)\./, /enhanced/, /premium/]

/** Reads the identifier, because expo-speech reports premium and novelty voices alike as "Default". */
export function getAppleVoiceQuality(voiceId: string): number {
  return APPLE_VOICE_TIERS.findLastIndex((pattern) => pattern.test(voiceId))
}

function findSplitIndex(text: string): number {
  const prefix = /^.*[.!?。！？]/s.exec(text) ?? /^.*\s/s.exec(text)
  if (prefix) return prefix[0].length
  const endsInHighSurrogate = /[\ud800-\udbff]$/.test(text)
  return endsInHighSurrogate ? text.length - 1 : text.length
}

function splitUtterances(text: string, maxLength: number): string[] {
  if (text.length <= maxLength) return [text]
  const splitIndex = findSplitIndex(text.slice(0, maxLength))
  return [text.slice(0, splitIndex), ...splitUtterances(text.slice(splitIndex), maxLength)]
}

export function createSpeechAdapter(synthesizer: Synthesizer): Speech {
  const activeResolvers = new Set<(outcome: SpeechOutcome) => void>()

  function speakUtterance(text: string, options: SpeechOptions): Promise<SpeechOutcome> {
    return new Promise((resolve, reject) => {
      activeResolvers.add(resolve)
      function settleUtterance(result: SpeechOutcome | Error): void {
        activeResolvers.delete(resolve)
        if (result instanceof Error) reject(result)
        else resolve(result)
      }
      synthesizer.startUtterance(text, {
        ...options,
        onDone: () => settleUtterance("finished"),
        onStopped: () => settleUtterance("stopped"),
        onError: settleUtterance,
      })
    })
  }

  return {
    async getOfflineVoices() {
      const voices = await synthesizer.listOfflineVoices()
      return voices
        .sort((first, second) => second.quality - first.quality)
        .map(({ id, language }) => ({ id, language }))
    },

    async speakText(text, options) {
      for (const utterance of splitUtterances(text, synthesizer.maxInputLength)) {
        if ((await speakUtterance(utterance, options)) === "stopped") return "stopped"
      }
      return "finished"
    },

    stopSpeaking() {
      // The system may report a stopped utterance as done, or not at all when it had not started.
      for (const resolve of activeResolvers) resolve("stopped")
      activeResolvers.clear()
      return synthesizer.stopUtterances()
    },
  }
}
