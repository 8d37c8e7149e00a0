import type { ContentsEntry, Navigation } from "../package/navigation"
import { splitTokens } from "../package/xml"
import type { NavigationLink, OutputNavigation } from "./navigation-writer"
import type { ReferenceResolver } from "./reference-resolver"
import type { Edition, OutputDocument } from "./writer-types"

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

/** A heading without a target links to its first child; an entry without a label or any target gives way to its children. */
function buildLinkTree(entries: ContentsEntry[], references: ReferenceResolver, edition: Edition): NavigationLink[] {
  let nextIndex = 0

  function readLinks(minDepth: number): NavigationLink[] {
    const links: NavigationLink[] = []
    for (let entry = entries[nextIndex]; entry && entry.depth >= minDepth; entry = entries[nextIndex]) {
      nextIndex++
      const ownTarget = entry.path === null ? null : references.findLinkTarget(entry.path, entry.fragment)
      const children = readLinks(entry.depth + 1)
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

function buildLandmarks(entries: ContentsEntry[], references: ReferenceResolver, edition: Edition): NavigationLink[] {
  const linksByKey = new Map<string, NavigationLink>()
  for (const entry of entries) {
    // A prefixed type would need its vocabulary declared.
    const sourceType = splitTokens(entry.type?.toLowerCase()).find((token) => /^[a-z-]+$/.test(token))
    const [link] = sourceType ? buildLinkTree([entry], references, edition) : []
    if (!sourceType || !link) continue
    const type = LANDMARK_TYPES.get(sourceType) ?? sourceType
    linksByKey.set(`${type} ${link.path}#${link.fragment}`, { ...link, type })
  }
  return [...linksByKey.values()]
}

/** Without a usable table of contents, the export lists the chapters that have a title. */
export function buildNavigationLinks(
  navigation: Navigation,
  chapters: OutputDocument[],
  references: ReferenceResolver,
  edition: Edition,
): Pick<OutputNavigation, "toc" | "pageList" | "landmarks"> {
  const chapterEntries = chapters.map(({ title, path }, index) => {
    const label = title ?? (index === 0 ? edition.title : "")
    return { label, path, depth: 0, fragment: null, type: null }
  })
  const toc = buildLinkTree(navigation.contents, references, edition)
  const pageEntries = navigation.pageList.map((entry) => ({ ...entry, depth: 0 }))
  return {
    toc: toc.length > 0 ? toc : buildLinkTree(chapterEntries, references, edition),
    pageList: buildLinkTree(pageEntries, references, { ...edition, labelTranslations: new Map() }),
    landmarks: buildLandmarks(navigation.landmarks, references, edition),
  }
}
