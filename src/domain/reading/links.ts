import { findAnchor } from "@/db/chapter-part-repository"
import type { BookLocation } from "@/db/reading-repository"
import { getPathKey, resolveHref } from "@/epub/archive/paths"
import type { DomainContext } from "../domain-context"
import { type BookOutline, type BookPart, getPartStart } from "./book-outline"

/** Any other scheme could start another app with arguments that the book chose. */
const OPENABLE_URL_PATTERN = /^(https?:\/\/|mailto:)/i

export interface InternalTarget extends BookLocation {
  fragment?: string
  /** The part that holds `fragment`, which can precede the part of the next passage. */
  partIndex?: number
}

type LinkTarget = { type: "internal"; target: InternalTarget } | { type: "external"; url: string } | { type: "broken" }

/** `href` is as written in the document of `sourcePart`. An unknown fragment yields its document's start. */
export async function resolveLink(
  { database }: Pick<DomainContext, "database">,
  outline: BookOutline,
  sourcePart: BookPart,
  href: string,
): Promise<LinkTarget> {
  const url = href.trim()
  if (OPENABLE_URL_PATTERN.test(url)) return { type: "external", url }

  const reference = url === "" ? null : resolveHref(sourcePart.href, url)
  const pathKey = reference && getPathKey(reference.path)
  const firstPart = outline.parts.find((part) => getPathKey(part.href) === pathKey)
  if (!reference || !firstPart) return { type: "broken" }

  const { fragment } = reference
  const anchor = fragment && (await findAnchor(database, firstPart.chapterId, fragment))
  const start = getPartStart(firstPart)
  if (!anchor) return firstPart.href === sourcePart.href ? { type: "broken" } : { type: "internal", target: start }
  const partIndex = firstPart.index + anchor.partIndex
  return { type: "internal", target: { ...start, segmentOrder: anchor.segmentOrder, fragment, partIndex } }
}
