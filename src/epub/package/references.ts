import { decodeHTMLAttribute } from "entities"

const EMBEDDING_TAG_PATTERN = /<(?:\w+:)?(?:img|image|link|use|source|track|audio|video|object|embed|input)\s[^<>]*>/gi
const HYPERLINK_TAG_PATTERN = /<a\s[^<>]*>/g
const URL_ATTRIBUTE_PATTERN = /[\s:](src|srcset|href|poster|data)\s*=\s*(?:"([^"]*)"|'([^']*)')/gi
const STYLE_URL_PATTERN = /(?:url\(|@import)\s*(?:"([^"\n]*)"|'([^'\n]*)')|url\(((?:\\.|[^()"'\\])*)\)/gi
const INLINE_STYLE_URL_PATTERN = /url\([^<>\n]{1,1000}|@import[^<>\n]{1,1000}/g

/** The hrefs of a stylesheet's imports, images and fonts. */
export function listStyleReferences(css: string): string[] {
  return Array.from(css.matchAll(STYLE_URL_PATTERN), ([, doubleQuoted, singleQuoted, unquoted]) =>
    (doubleQuoted ?? singleQuoted ?? unquoted ?? "").replace(/\\([^\w])/g, "$1"),
  )
}

function listTagReferences(tag: string): string[] {
  return [...tag.matchAll(URL_ATTRIBUTE_PATTERN)].flatMap(([, name, doubleQuoted, singleQuoted]) => {
    const value = decodeHTMLAttribute(doubleQuoted ?? singleQuoted ?? "")
    return name === "srcset" ? value.split(",").map((candidate) => candidate.trim().split(" ")[0] ?? "") : value
  })
}

/** The hrefs of what `html` embeds. Hyperlinks are not included. */
export function listMarkupReferences(html: string): string[] {
  return [
    ...(html.match(EMBEDDING_TAG_PATTERN) ?? []).flatMap(listTagReferences),
    ...(html.match(INLINE_STYLE_URL_PATTERN) ?? []).flatMap((css) => listStyleReferences(decodeHTMLAttribute(css))),
  ]
}

export function listHyperlinks(html: string): string[] {
  return (html.match(HYPERLINK_TAG_PATTERN) ?? []).flatMap(listTagReferences)
}
