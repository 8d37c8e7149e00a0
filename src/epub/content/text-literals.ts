import { PLACEHOLDER_LIKE } from "./placeholder-validation"

const URL_SOURCE = "(?:https?://|www\\.)[!#-;=?-z|~]*[\\w/=#%&~+-]"
const EMAIL_SOURCE = "(?<![\\w.+-])[\\w.+-]{1,64}@[\\w-]+(?:\\.[\\w-]+)+"
// An unclosed "{1" would form a placeholder with a brace that follows a removed tag.
const LITERAL_PATTERN = new RegExp(`(${URL_SOURCE}|${EMAIL_SOURCE}|${PLACEHOLDER_LIKE}|\\{\\s*\\d+)`)
const WHOLE_URL_PATTERN = new RegExp(`^(?:${URL_SOURCE}|${EMAIL_SOURCE})$`)

export function mayContainLiteral(text: string): boolean {
  return (
    text.includes("{") || text.includes("｛") || text.includes("://") || text.includes("www.") || text.includes("@")
  )
}

/** The odd elements are what an engine would alter or misread: URLs, email addresses and a literal `{1}`. */
export function splitAtLiterals(text: string): string[] {
  return mayContainLiteral(text) ? text.split(LITERAL_PATTERN) : [text]
}

export function isUrl(text: string): boolean {
  return WHOLE_URL_PATTERN.test(text)
}
