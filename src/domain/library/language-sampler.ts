import { getFileName } from "@/epub/archive/paths"
import type { PreparedDocument } from "@/epub/content/content-types"

const EXCERPT_LENGTH = 250
const EXCERPT_COUNT = 8
const MAX_RETAINED_EXCERPT_COUNT = 128

const ANCILLARY_NAME_PATTERN =
  /(?:^|[^a-z])(?:cover|title(?:page)?|toc|nav|(?:un)?copyright|licen[cs]e|legal|imprint|colophon|credits|about|index(?=\.)|bibliography|(?:end|foot)?notes)(?:[^a-z]|$)/i
const ANCILLARY_TYPE_PATTERN = /frontmatter|backmatter/
/** Project Gutenberg puts an English header and licence around the text, often within the same documents. */
const GUTENBERG_MARKER_PATTERN = /\*\*\* ?(START|END) OF (?:THE|THIS) PROJECT GUTENBERG/

/** Keeps excerpts that are evenly spread over a text of unknown length, in bounded memory. */
class ExcerptCollector {
  private excerpts: string[] = []
  private pendingText = ""
  /** Characters between two excerpts, and how many of them remain before the next. */
  private gapLength = 0
  private remainingGapLength = 0

  addText(text: string): void {
    if (this.remainingGapLength > 0) {
      this.remainingGapLength -= text.length
      return
    }
    this.pendingText += `${text.slice(0, 2 * EXCERPT_LENGTH).replace(/\{\d+\}/g, "")} `
    if (this.pendingText.length < EXCERPT_LENGTH) return
    this.excerpts.push(this.pendingText.trim())
    this.pendingText = ""
    if (this.excerpts.length === MAX_RETAINED_EXCERPT_COUNT) {
      this.excerpts = this.excerpts.filter((_, index) => index % 2 === 0)
      this.gapLength = 2 * this.gapLength + EXCERPT_LENGTH
    }
    this.remainingGapLength = this.gapLength
  }

  getSample(): string {
    const excerpts = [...this.excerpts, this.pendingText.trim()].filter(Boolean)
    const count = Math.min(EXCERPT_COUNT, excerpts.length)
    // The middle of each equal share, which avoids the very beginning and end of the book.
    const selectedExcerpts = Array.from(
      { length: count },
      (_, index) => excerpts[Math.floor(((index + 0.5) * excerpts.length) / count)] ?? "",
    )
    return selectedExcerpts.map((excerpt) => Array.from(excerpt).slice(0, EXCERPT_LENGTH).join("")).join("\n")
  }
}

/** Collects about 2,000 characters from across a book's main text, one excerpt per line. */
export class LanguageSampler {
  private mainText = new ExcerptCollector()
  private readonly allText = new ExcerptCollector()
  private isAfterMainText = false

  addChapter({ href, isLinear }: { href: string; isLinear: boolean }, document: PreparedDocument): void {
    const isAncillary =
      !isLinear ||
      ANCILLARY_NAME_PATTERN.test(getFileName(href)) ||
      ANCILLARY_TYPE_PATTERN.test(document.shell.bodyAttributes["epub:type"] ?? "")
    for (const part of document.parts) {
      for (const { originalText } of part.segments) this.addText(originalText, isAncillary)
    }
  }

  getSample(): string {
    const sample = this.mainText.getSample()
    return sample.length >= EXCERPT_LENGTH ? sample : this.allText.getSample()
  }

  private addText(text: string, isAncillary: boolean): void {
    const marker = text.includes("***") ? GUTENBERG_MARKER_PATTERN.exec(text)?.[1] : undefined
    if (marker) this.isAfterMainText = marker === "END"
    if (marker === "START") this.mainText = new ExcerptCollector()
    if (marker || this.isAfterMainText) return
    this.allText.addText(text)
    if (!isAncillary) this.mainText.addText(text)
  }
}
