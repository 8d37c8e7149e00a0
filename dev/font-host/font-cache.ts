import { join } from "node:path"

export const PROJECT_DIRECTORY = join(__dirname, "../..")

export const FONT_CACHE_DIRECTORY = join(PROJECT_DIRECTORY, ".cache/fonts")
