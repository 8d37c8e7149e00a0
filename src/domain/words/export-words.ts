import { listSavedWords, type SavedWord } from "@/db/word-repository"
import type { DomainContext } from "../domain-context"
import { TEMPORARY_DIRECTORY } from "../storage-paths"

const EXPORT_PATH = `${TEMPORARY_DIRECTORY}/twinleaf-words.csv`

/** Without it, Excel does not read the file as UTF-8. Anki skips it. */
const BYTE_ORDER_MARK = "\uFEFF"

/** `html:false` makes Anki show markup characters as text. */
const ANKI_HEADER_LINES = ["#separator:Comma", "#html:false", "#columns:Word,Translation,Sentence,Book"]

const FORMULA_PATTERN = /^\s*[=+\-@＝＋－＠]|^[\t\r\n]/

/** Always quoted, because Anki skips a line that starts with "#". An apostrophe keeps a formula from being evaluated. */
function formatCell(text: string): string {
  const inertText = FORMULA_PATTERN.test(text) ? `'${text}` : text
  return `"${inertText.replaceAll('"', '""')}"`
}

function formatRow({ text, translation, sentence, bookTitle }: SavedWord): string {
  return [text, translation, sentence, bookTitle].map(formatCell).join(",")
}

/** Shares every saved word as a CSV file, oldest first, which is the order in which Anki introduces new cards. */
export async function exportWords({
  database,
  fileStorage,
  shareSheet,
}: Pick<DomainContext, "database" | "fileStorage" | "shareSheet">): Promise<void> {
  const rows = (await listSavedWords(database)).reverse().map(formatRow)
  await fileStorage.writeFile(EXPORT_PATH, `${BYTE_ORDER_MARK}${[...ANKI_HEADER_LINES, ...rows].join("\r\n")}\r\n`)
  await shareSheet.shareFile(fileStorage.getUri(EXPORT_PATH), "text/csv")
}
