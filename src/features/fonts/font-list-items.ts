import type { TFunction } from "i18next"
import type { Font } from "@/domain/fonts/font-catalog"
import { groupFontsByScript } from "@/domain/fonts/font-sections"
import { foldQuery, foldText } from "@/domain/search/text-folding"
import { matchesQuery } from "@/features/common/matches-query"

export type ListItem =
  | { type: "system"; key: string }
  | { type: "header"; key: string; title: string }
  | { type: "font"; key: string; font: Font }

/** A font matches `query` by its name, its scripts or its category, in the interface language. */
export function createListItems(fonts: Font[], languages: string[], query: string, t: TFunction): ListItem[] {
  function isMatch({ family, category, scripts }: Font): boolean {
    // A category must match in full, or "serif" would also find every "sans serif".
    if (foldText(t(`fonts.category.${category}`)) === foldQuery(query)) return true
    return matchesQuery([family, ...scripts.map((script) => t(`fonts.script.${script}`))], query)
  }

  const items = groupFontsByScript(fonts.filter(isMatch), languages).flatMap((section): ListItem[] => [
    { type: "header", key: `header:${section.script}`, title: t(`fonts.script.${section.script}`) },
    ...section.fonts.map((font): ListItem => ({ type: "font", key: font.id, font })),
  ])
  return matchesQuery([t("fonts.system")], query) ? [{ type: "system", key: "system" }, ...items] : items
}
