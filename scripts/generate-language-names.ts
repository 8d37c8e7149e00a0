// Hermes has no Intl.DisplayNames. The output follows Node's CLDR version, so it has no staleness check.
import { writeFileSync } from "node:fs"
import { INTERFACE_LANGUAGES } from "@/i18n/resources"

/** What either engine can translate or identify. */
const LANGUAGE_TAGS = `af am ar az be bg bn bo bs ca ceb co cs cy da de el en en-GB en-US eo es et eu fa fi fil fr fy ga
  gd gl gu ha haw he hi hr ht hu hy id ig is it ja jv ka kk km kn ko ku ky la lb lo lt lv mg mi mk ml mn mr ms mt my nb
  ne nl no ny or pa pl ps pt pt-BR pt-PT ro ru sd si sk sl sm sn so sq sr st su sv sw ta te tg th tl tr uk ur uz vi xh
  yi yo zh zh-Hans zh-Hant zu`.split(/\s+/)

function getDisplayName(tag: string, locale: string): string {
  const name = new Intl.DisplayNames([locale, "en"], { type: "language", languageDisplay: "standard" }).of(tag) ?? tag
  return name.replace(/^[\p{Script=Latin}\p{Script=Cyrillic}]/u, (letter) => letter.toUpperCase())
}

function createNameTable(getLocale: (tag: string) => string): Record<string, string> {
  return Object.fromEntries(LANGUAGE_TAGS.map((tag) => [tag, getDisplayName(tag, getLocale(tag))]))
}

const tables = {
  native: createNameTable((tag) => tag),
  ...Object.fromEntries(INTERFACE_LANGUAGES.map((language) => [language, createNameTable(() => language)])),
}
writeFileSync("src/i18n/language-names.generated.json", `${JSON.stringify(tables)}\n`)
