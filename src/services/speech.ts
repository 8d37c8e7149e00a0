export interface Voice {
  id: string
  /** BCP-47 tag. */
  language: string
}

export interface SpeechOptions {
  voice: Voice
  /** 1 is the normal speed. */
  rate: number
}

export interface Speech {
  /** Only voices that synthesize on the device, the preferred one for each language first. */
  getOfflineVoices(): Promise<Voice[]>
  /** Resolves when the utterance ends, and rejects when synthesis fails. */
  speakText(text: string, options: SpeechOptions): Promise<"finished" | "stopped">
  stopSpeaking(): Promise<void>
}
