import { buildEpub } from "@dev/testing/build-epub"

const SENTENCES = [
  "Le train entra en gare à la tombée de la nuit",
  "Personne ne descendit sur le quai où nous attendions",
  "Elle ouvrit la valise et en sortit une lettre extraordinairement longue",
  "La pluie tombait depuis le matin sur les toits de la ville",
]

/** Each sentence carries `label`, so that any visible line identifies its passage. */
export function createParagraphText(label: string, sentenceCount: number): string {
  return Array.from(
    { length: sentenceCount },
    (_, index) => `${SENTENCES[index % SENTENCES.length]} ${label}n${index}.`,
  ).join(" ")
}

/** Paragraphs of uneven length, some of which span several pages. */
export function createParagraphTexts(label: string, paragraphCount: number): string[] {
  const sentenceCounts = [3, 1, 7, 2, 28, 4]
  return Array.from({ length: paragraphCount }, (_, index) =>
    createParagraphText(`${label}p${index}`, sentenceCounts[index % sentenceCounts.length] ?? 1),
  )
}

export function createChapterBody(title: string, paragraphTexts: string[]): string {
  return `<h1>${title}</h1>${paragraphTexts.map((text) => `<p>${text}</p>`).join("\n")}`
}

/** Three chapters of about six pages each. */
export function buildNovel(): Promise<Uint8Array> {
  const chapters = [1, 2, 3].map((number) =>
    createChapterBody(`Chapitre ${number}`, createParagraphTexts(`c${number}`, 6)),
  )
  return buildEpub({ chapters })
}
