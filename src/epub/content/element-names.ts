import type { ContentElement } from "./content-tree"

export function createNameSet(names: string): Set<string> {
  return new Set(names.split(/\s+/))
}

export const HEADING_NAMES = createNameSet("h1 h2 h3 h4 h5 h6")

export const BLOCK_NAMES = createNameSet(
  `address article aside blockquote caption col colgroup dd details div dl dt figcaption figure footer h1 h2 h3 h4 h5 h6
  header hgroup hr li main nav ol p pre section summary table tbody td tfoot th thead tr ul`,
)

export const INLINE_NAMES = createNameSet(
  `a abbr audio b bdi bdo br cite code del dfn em i img ins kbd mark q rb rp rt rtc ruby s samp small source span strong
  sub sup time track u var video wbr`,
)

export const VOID_NAMES = createNameSet("br col hr img link source track wbr")

export const EMPHASIS_NAMES = createNameSet("b cite dfn em i mark s strong u")

/** Removed with their content: they run code, load another document, or accept input. */
export const REMOVED_NAMES = createNameSet(
  `area base basefont bgsound datalist frame iframe input isindex keygen noembed noframes param script template trigger`,
)

/** The EPUB 3 equivalent of each obsolete or interactive element. Any other unknown element becomes a `span`. */
export const REPLACEMENTS = new Map<string, { name: string; style?: string }>([
  ["acronym", { name: "abbr" }],
  ["big", { name: "span", style: "font-size:larger" }],
  ["center", { name: "div", style: "text-align:center" }],
  ["dialog", { name: "div" }],
  ["dir", { name: "ul" }],
  ["fieldset", { name: "div" }],
  ["form", { name: "div" }],
  ["legend", { name: "div" }],
  ["listing", { name: "pre" }],
  ["menu", { name: "ul" }],
  ["option", { name: "div" }],
  ["plaintext", { name: "pre" }],
  ["strike", { name: "s" }],
  ["tt", { name: "code" }],
  ["xmp", { name: "pre" }],
])

const UNTRANSLATABLE_NAMES = createNameSet("code kbd math pre samp svg var")

export function isUntranslatable({ name, attributes }: ContentElement): boolean {
  return UNTRANSLATABLE_NAMES.has(name) || attributes.translate === "no"
}
