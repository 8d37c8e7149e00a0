import { openURL } from "expo-linking"

/** A device without a browser rejects, and then there is nothing else to offer. */
export function openLink(url: string): void {
  openURL(url).catch(() => undefined)
}
