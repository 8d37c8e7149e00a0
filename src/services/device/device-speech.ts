import { requireNativeModule } from "expo"
import { getAvailableVoicesAsync, maxSpeechInputLength, speak, stop } from "expo-speech"
import { Platform } from "react-native"
import { createSpeechAdapter, getAppleVoiceQuality, type RankedVoice } from "./speech-adapter"

/** The API of modules/offline-voices, which exists on Android only. */
interface OfflineVoicesModule {
  listOfflineVoices(): Promise<RankedVoice[]>
}

async function listOfflineVoices(): Promise<RankedVoice[]> {
  if (Platform.OS === "android") return requireNativeModule<OfflineVoicesModule>("OfflineVoices").listOfflineVoices()
  // iOS lists only installed voices, and all of them synthesize on the device.
  const voices = await getAvailableVoicesAsync()
  return voices.map(({ identifier, language }) => ({
    id: identifier,
    language,
    quality: getAppleVoiceQuality(identifier),
  }))
}

export const deviceSpeech = createSpeechAdapter({
  maxInputLength: maxSpeechInputLength,
  listOfflineVoices,
  startUtterance(text, { voice, ...options }) {
    // With its own audio session, the iOS synthesizer handles interruptions and other apps' audio.
    speak(text, { ...options, voice: voice.id, useApplicationAudioSession: false })
  },
  stopUtterances: stop,
})
