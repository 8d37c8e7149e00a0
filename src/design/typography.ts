import { Platform } from "react-native"

/** For illustrations of a book's page. */
export const SERIF_FONT_FAMILY = Platform.select({ ios: "Georgia", default: "serif" })
