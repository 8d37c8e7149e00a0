import type { TFunction } from "i18next"
import type { Font } from "@/domain/fonts/font-catalog"
import { groupFontsByScript } from "@/domain/fonts/font-sections"

export type ListItem =
  | { type: "system"; key: string }
  | { type: "header"; key: string; title: string }
  | { type: "font"; key: string; font: Font }

/** A font matches `query` by its name, its scripts or its category, in the interface language. */
export function createListItems(fonts: Font[], languages: string[], query: string, t: TFunction): ListItem[] {
  const normalizedQuery = query.trim().toLowerCase()
  const containsQuery = (text: string): boolean =>
    normalizedQuery.split(/\s+/).every((term) => text.toLowerCase().includes(term))

  function matchesQuery({ family, category, scripts }: Font): boolean {
    // A category must match in full, or "serif" would also find every "sans serif".
    if (t(`fonts.category.${category}`).toLowerCase() === normalizedQuery) return true
    return containsQuery([family, ...scripts.map((script) => t(`fonts.script.${script}`))].join(" "))
  }

  const items = groupFontsByScript(fonts.filter(matchesQuery), languages).flatMap((section): ListItem[] => [
    { type: "header", key: `header:${section.script}`, title: t(`fonts.script.${section.script}`) },
    ...section.fonts.map((font): ListItem => ({ type: "font", key: font.id, font })),
  ])
  return containsQuery(t("fonts.system")) ? [{ type: "system", key: "system" }, ...items] : items
}
