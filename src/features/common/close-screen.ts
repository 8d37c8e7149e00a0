import { router } from "expo-router"

/** A screen that a link opened has nothing below it, and is replaced by the library. */
export function closeScreen(): void {
  if (router.canGoBack()) router.back()
  else router.replace("/")
}
