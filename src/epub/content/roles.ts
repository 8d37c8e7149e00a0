import { createNameSet } from "./element-names"

const SECTION_ROLES = `doc-abstract doc-acknowledgments doc-afterword doc-appendix doc-bibliography doc-chapter doc-colophon
  doc-conclusion doc-credit doc-credits doc-dedication doc-endnotes doc-epigraph doc-epilogue doc-errata doc-example
  doc-foreword doc-glossary doc-index doc-introduction doc-notice doc-pagelist doc-part doc-preface doc-prologue
  doc-pullquote doc-qna doc-toc`

const ROLES_BY_ELEMENT = new Map(
  Object.entries({
    a: "doc-backlink doc-biblioref doc-glossref doc-noteref",
    aside: "doc-dedication doc-example doc-footnote doc-pullquote doc-tip note",
    footer: "doc-footnote",
    hr: "doc-pagebreak presentation",
    img: "doc-cover presentation",
    li: "doc-biblioentry doc-endnote",
    nav: "doc-index doc-pagelist doc-toc",
    section: SECTION_ROLES,
    table: "presentation",
  }).map(([name, roles]) => [name, createNameSet(roles)]),
)

const GENERIC_NAMES = createNameSet("blockquote div p span")
const GENERIC_ROLES = new Set([...ROLES_BY_ELEMENT.values()].flatMap((roles) => [...roles]).concat("doc-subtitle"))

/** Whether EPUB 3 allows the publishing role on the element. Roles for interactive content are not kept. */
export function isValidRole(elementName: string, role: string): boolean {
  return (GENERIC_NAMES.has(elementName) ? GENERIC_ROLES : ROLES_BY_ELEMENT.get(elementName))?.has(role) ?? false
}
