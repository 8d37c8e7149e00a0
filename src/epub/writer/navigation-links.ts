import type { ContentsEntry, Navigation } from "../package/navigation"
import { splitTokens } from "../package/xml"
import type { NavigationLink, OutputNavigation } from "./navigation-writer"
import type { Edition, OutputDocument, WriterContext } from "./writer-types"

type LinkContext = Pick<WriterContext, "references" | "edition" | "yieldIfDue">

/** The types of EPUB 2's guide that have another name in EPUB 3. */
const LANDMARK_TYPES = new Map([
  ["text", "bodymatter"],
  ["title-page", "titlepage"],
  ["notes", "endnotes"],
  ["acknowledgements", "acknowledgments"],
])

export function translateLabel(label: string, { labelTranslations, mode }: Edition): string {
  const translation = labelTranslations.get(label)?.trim() || label
  return mode === "bilingual" && translation !== label ? `${label} / ${translation}` : translation
}

/** A heading links to its first child. An entry without a label or a target is replaced by its children. */
async function resolveNavigationLinks(context: LinkContext, entries: ContentsEntry[]): Promise<NavigationLink[]> {
  const { references, edition, yieldIfDue } = context
  let nextIndex = 0

  async function readLinks(minDepth: number): Promise<NavigationLink[]> {
    const links: NavigationLink[] = []
    for (let entry = entries[nextIndex]; entry && entry.depth >= minDepth; entry = entries[nextIndex]) {
      nextIndex++
      await yieldIfDue()
      const ownTarget = entry.path === null ? null : references.findLinkTarget(entry.path, entry.fragment)
      const children = await readLinks(entry.depth + 1)
      const target = ownTarget ?? children[0]
      if (target && entry.label.trim()) {
        const { path, fragment } = target
        links.push({ label: translateLabel(entry.label, edition), path, fragment, children })
      } else for (const child of children) links.push(child)
    }
    return links
  }

  return readLinks(0)
}

async function buildLandmarks(context: LinkContext, entries: ContentsEntry[]): Promise<NavigationLink[]> {
  const linksByKey = new Map<string, NavigationLink>()
  for (const entry of entries) {
    // A prefixed type would need its vocabulary declared.
    const sourceType = splitTokens(entry.type?.toLowerCase()).find((token) => /^[a-z-]+$/.test(token))
    const [link] = sourceType ? await resolveNavigationLinks(context, [entry]) : []
    if (!sourceType || !link) continue
    const type = LANDMARK_TYPES.get(sourceType) ?? sourceType
    linksByKey.set(`${type} ${link.path}#${link.fragment}`, { ...link, type })
  }
  return [...linksByKey.values()]
}

/** Without a usable table of contents, the export lists the chapters that have a title. */
export async function buildNavigationLinks(
  context: LinkContext,
  navigation: Navigation,
  chapters: OutputDocument[],
): Promise<Pick<OutputNavigation, "toc" | "pageList" | "landmarks">> {
  const { edition } = context
  const chapterEntries = chapters.map(({ title, path }, index) => {
    const label = title ?? (index === 0 ? edition.title : "")
    return { label, path, depth: 0, fragment: null, type: null }
  })
  const toc = await resolveNavigationLinks(context, navigation.contents)
  const pageEntries = navigation.pageList.map((entry) => ({ ...entry, depth: 0 }))
  return {
    toc: toc.length > 0 ? toc : await resolveNavigationLinks(context, chapterEntries),
    pageList: await resolveNavigationLinks(
      { ...context, edition: { ...edition, labelTranslations: new Map() } },
      pageEntries,
    ),
    landmarks: await buildLandmarks(context, navigation.landmarks),
  }
}
