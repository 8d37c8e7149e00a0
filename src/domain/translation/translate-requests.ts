import { EngineError, type TranslationEngine } from "@/services/translation-engine"

/** Any working engine returns something for this text, whatever the source language. */
const PROBE_TEXT = "Hello."

export interface EngineSession {
  translationEngine: TranslationEngine
  sourceLang: string
  targetLang: string
  /** Once it is aborted, no further call reaches the engine. */
  signal?: AbortSignal
}

/** Null when the engine fails on these texts or its result is unusable. Rejects when the texts are not at fault. */
async function tryTranslateTexts(session: EngineSession, texts: string[]): Promise<string[] | null> {
  if (texts.length === 0) return []
  if (session.signal?.aborted) throw new EngineError("interrupted", "signal was aborted before translateBatch")
  try {
    const translations = await session.translationEngine.translateBatch(texts, session.sourceLang, session.targetLang)
    return translations.length === texts.length ? translations : null
  } catch (error) {
    if (error instanceof EngineError && error.code !== "engine_failure") throw error
    return null
  }
}

function isComplete(translations: string[] | null | undefined): translations is string[] {
  return translations?.every((translation) => translation.trim() !== "") ?? false
}

/**
 * Translates the texts of all requests in one engine call, and then each failed request alone.
 * The result has null for a request that failed both times. Rejects with EngineError when the engine is at fault.
 */
export async function translateRequests(
  session: EngineSession,
  requests: { texts: string[] }[],
): Promise<(string[] | null)[]> {
  const batchTranslations = await tryTranslateTexts(
    session,
    requests.flatMap((request) => request.texts),
  )
  const results: (string[] | null)[] = []
  let offset = 0
  for (const { texts } of requests) {
    const slice = batchTranslations?.slice(offset, offset + texts.length)
    offset += texts.length
    const translations = isComplete(slice) ? slice : await tryTranslateTexts(session, texts)
    results.push(isComplete(translations) ? translations : null)
  }

  if (results.includes(null) && !isComplete(await tryTranslateTexts(session, [PROBE_TEXT]))) {
    throw new EngineError("engine_failure", "translateBatch also failed on PROBE_TEXT")
  }
  return results
}
