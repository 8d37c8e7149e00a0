import { TextDecoder } from "@exodus/bytes/encoding.js"

/** Bytes 0x80 to 0xFF of code page 437, the zip format's default, which TextDecoder lacks. */
const CP437_UPPER_HALF =
  "ÇüéâäàåçêëèïîìÄÅÉæÆôöòûùÿÖÜ¢£¥₧ƒáíóúñÑªº¿⌐¬½¼¡«»░▒▓│┤╡╢╖╕╣║╗╝╜╛┐└┴┬├─┼╞╟╚╔╩╦╠═╬╧╨╤╥╙╘╒╓╫╪┘┌█▄▌▐▀αßΓπΣσµτΦΘΩδ∞φε∩≡±≥≤⌠⌡÷≈°∙·√ⁿ²■\u00a0"

/** Zip tools on Windows write names in the system's code page, and do not record which one. */
const SYSTEM_CODE_PAGES = ["windows-1252", "ibm866", "windows-1251", "shift_jis", "gbk", "big5", "euc-kr"]

const utf8Decoder = new TextDecoder()

function decodeUtf8(nameBytes: Uint8Array): string | null {
  const name = utf8Decoder.decode(nameBytes)
  return name.includes("\ufffd") ? null : name
}

/** Many tools write UTF-8 without setting the zip's UTF-8 flag. */
export function decodeEntryName(nameBytes: Uint8Array): string {
  return (
    decodeUtf8(nameBytes) ??
    Array.from(nameBytes, (byte) => CP437_UPPER_HALF[byte - 0x80] ?? String.fromCharCode(byte)).join("")
  )
}

/** Every other reading of a name that is not UTF-8. The href that refers to the entry selects the right one. */
export function listAlternativeNames(nameBytes: Uint8Array): string[] {
  if (decodeUtf8(nameBytes) !== null) return []
  return SYSTEM_CODE_PAGES.map((encoding) => new TextDecoder(encoding).decode(nameBytes))
}

/** Equal for every single-byte reading of a name, since code pages agree only on ASCII. */
export function maskNonAscii(name: string): string {
  return name
    .normalize("NFC")
    .replace(/[^ -~]/g, "?")
    .toLowerCase()
}
