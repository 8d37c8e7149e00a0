import { matchesQuery } from "@/features/common/matches-query"

interface LanguageOption {
  tag: string
  /** In the interface language. */
  name: string
  nativeName: string
}

/** The options that match `query`: the selected one first, then the others by name. */
export function arrangeLanguageOptions(
  options: LanguageOption[],
  { query, selectedTag, locale }: { query: string; selectedTag: string | null; locale: string },
): LanguageOption[] {
  const collator = new Intl.Collator(locale)
  return options
    .filter(({ name, nativeName }) => matchesQuery([name, nativeName], query))
    .sort(
      (first, second) =>
        Number(second.tag === selectedTag) - Number(first.tag === selectedTag) ||
        collator.compare(first.name, second.name),
    )
}
