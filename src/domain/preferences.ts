import { z } from "zod"
import { listPreferenceValues, savePreferenceValue } from "@/db/preference-repository"
import type { DomainContext } from "./domain-context"

export const DEFAULT_FONT_ID = "literata"

export const FONT_SIZE_RANGE = { min: 12, max: 32, step: 1 }
export const LINE_SPACING_RANGE = { min: 1, max: 2, step: 0.1 }
export const MARGIN_RANGE = { min: 0, max: 48, step: 4 }
export const SPEECH_RATE_RANGE = { min: 0.5, max: 2, step: 0.25 }

function createRangeSchema(range: { min: number; max: number }): z.ZodNumber {
  return z.number().min(range.min).max(range.max)
}

/** A missing or corrupt value falls back to its own default and leaves the others intact. */
const preferencesSchema = z.object({
  theme: z.enum(["light", "sepia", "dark", "auto"]).catch("sepia"),
  fontId: z.string().catch(DEFAULT_FONT_ID),
  fontSize: createRangeSchema(FONT_SIZE_RANGE).catch(18),
  lineSpacing: createRangeSchema(LINE_SPACING_RANGE).catch(1.6),
  marginPt: createRangeSchema(MARGIN_RANGE).catch(24),
  speechRate: createRangeSchema(SPEECH_RATE_RANGE).catch(1),
  /** Null follows the device. */
  defaultTargetLang: z.string().nullable().catch(null),
  /** Null follows the device. */
  interfaceLanguage: z.string().nullable().catch(null),
  isDiagnosticsEnabled: z.boolean().catch(true),
  libraryLayout: z.enum(["grid", "list"]).catch("grid"),
  librarySort: z.enum(["recent", "title", "author"]).catch("recent"),
})

export type Preferences = z.infer<typeof preferencesSchema>

export const DEFAULT_PREFERENCES: Preferences = preferencesSchema.parse({})

export async function loadPreferences({ database }: Pick<DomainContext, "database">): Promise<Preferences> {
  return preferencesSchema.parse(await listPreferenceValues(database))
}

/** Opting out of diagnostics also discards the events that are waiting to be sent. */
export async function savePreferences(
  { database, diagnostics }: Pick<DomainContext, "database" | "diagnostics">,
  changes: Partial<Preferences>,
): Promise<void> {
  await database.runTransaction(async (transaction) => {
    for (const [name, value] of Object.entries(changes)) await savePreferenceValue(transaction, name, value)
  })
  if (changes.isDiagnosticsEnabled === false) diagnostics.discardQueuedEvents()
}
