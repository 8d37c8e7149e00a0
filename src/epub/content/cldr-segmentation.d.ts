declare module "cldr-segmentation" {
  /** A language's abbreviations, after which a period does not end a sentence. */
  export type Suppressions = object

  export const suppressions: Record<string, Suppressions | undefined>
  export function sentenceSplit(text: string, suppressions?: Suppressions): string[]
}
