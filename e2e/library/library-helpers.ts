import { buildEpub, type EpubOptions, FRENCH_PARAGRAPH } from "@dev/testing/build-epub"
import type { Locator, Page } from "@playwright/test"

/** A book in the grid or the list. Its name continues with the author, the languages and the status. */
export function getBookCard(page: Page, title: string): Locator {
  return page.getByRole("button", { name: new RegExp(`^${title},`) })
}

export function getButton(scope: Page | Locator, name: string): Locator {
  return scope.getByRole("button", { name, exact: true })
}

export async function chooseMenuItem(page: Page, menuLabel: string, itemLabel: string): Promise<void> {
  await getButton(page, menuLabel).click()
  await page.getByRole("menuitem", { name: itemLabel }).click()
}

export async function answerAlert(page: Page, buttonLabel: string): Promise<void> {
  await getButton(page.getByRole("alertdialog"), buttonLabel).click()
}

/** Imports through the Import button and the browser's file chooser. The keys of `files` are file names. */
export async function pickFiles(page: Page, files: Record<string, Uint8Array>): Promise<void> {
  await getButton(page, "Import").click()
  const fileChooser = page.waitForEvent("filechooser")
  await page.getByRole("button", { name: "Choose a file…" }).click()
  await (await fileChooser).setFiles(
    Object.entries(files).map(([name, bytes]) => ({
      name,
      mimeType: "application/epub+zip",
      buffer: Buffer.from(bytes),
    })),
  )
}

/** Each chapter is one batch of 20 passages. The first passage contains "Passage 1.1.". */
export function buildLongEpub(chapterCount: number, options: EpubOptions = {}): Promise<Uint8Array> {
  const chapters = Array.from({ length: chapterCount }, (_, chapterIndex) =>
    Array.from(
      { length: 20 },
      (_, index) => `<p>Passage ${chapterIndex + 1}.${index + 1}. ${FRENCH_PARAGRAPH}</p>`,
    ).join(""),
  )
  return buildEpub({ title: "Le Train de nuit", author: "Hélène Aubry", chapters, ...options })
}

/** Stores a position at the start of the book with the given overall `progress`. */
export function setReadingProgress(page: Page, bookId: string, progress: number): Promise<void> {
  return page.evaluate(
    async ({ bookId, progress }) => {
      const { database, events } = window.twinleaf.runtime
      await database.runTransaction((transaction) =>
        transaction.runStatement(
          `INSERT OR REPLACE INTO reading_positions
             (book_id, chapter_id, segment_order, character_offset, mode, progress, updated_at)
           VALUES (?, ?, 0, 0, 'translation', ?, ?)`,
          [bookId, `${bookId}:0`, progress, new Date().toISOString()],
        ),
      )
      events.emit({ type: "bookChanged", bookId })
    },
    { bookId, progress },
  )
}
