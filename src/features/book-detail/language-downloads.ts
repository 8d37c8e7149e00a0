import { create } from "zustand"
import type { Book } from "@/db/book-repository"

/** The engine reports only the end of a download, so the confirmed ones are remembered here. */
const useRequestedLanguages = create<{ tags: string[] }>(() => ({ tags: [] }))

export function markDownloadRequested({ sourceLang, targetLang }: Book): void {
  useRequestedLanguages.setState(({ tags }) => ({ tags: [...tags, sourceLang, targetLang] }))
}

export function useIsDownloading({ status, sourceLang, targetLang }: Book): boolean {
  return useRequestedLanguages(
    ({ tags }) => status === "waiting_language" && tags.includes(sourceLang) && tags.includes(targetLang),
  )
}
