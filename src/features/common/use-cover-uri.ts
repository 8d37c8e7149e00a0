import type { Book } from "@/db/book-repository"
import { useRuntime } from "@/store/runtime-context"

export function useCoverUri({ coverPath }: Book): string | null {
  const { fileStorage } = useRuntime()
  return coverPath === null ? null : fileStorage.getUri(coverPath)
}
