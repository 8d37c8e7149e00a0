import { sha1 } from "@noble/hashes/legacy"
import { hexToBytes, utf8ToBytes } from "@noble/hashes/utils"
import { type Archive, findReferencedEntry } from "../archive/archive"
import { EpubError } from "../epub-error"
import type { Metadata } from "./metadata"
import type { PackageDocument } from "./package-document"
import { findElements, type XmlElement } from "./xml"

export const IDPF_ALGORITHM = "http://www.idpf.org/2008/embedding"
const ADOBE_ALGORITHM = "http://ns.adobe.com/pdf/enc#RC"
const FONT_PATTERN = /\.(?:[ot]t[fc]|woff2?)$/i
const UUID_PATTERN = /[\da-f]{8}(?:-?[\da-f]{4}){3}-?[\da-f]{12}/i

/** The first `length` bytes of the font are XORed with `key`. */
export interface FontObfuscation {
  key: Uint8Array
  length: number
}

export function createIdpfObfuscation(uniqueIdentifier: string): FontObfuscation {
  return { key: sha1(utf8ToBytes(uniqueIdentifier.replaceAll(" ", ""))), length: 1040 }
}

function createObfuscation(algorithm: string | undefined, metadata: Metadata): FontObfuscation | null {
  const uniqueIdentifier = metadata.uniqueIdentifier ?? ""
  if (algorithm === IDPF_ALGORITHM) return createIdpfObfuscation(uniqueIdentifier)
  if (algorithm !== ADOBE_ALGORITHM) return null
  const [uuid] = UUID_PATTERN.exec([uniqueIdentifier, ...metadata.identifiers].join(" ")) ?? []
  return uuid ? { key: hexToBytes(uuid.replaceAll("-", "")), length: 1024 } : null
}

/** Returns the obfuscated fonts by entry path. Throws "drm_protected" when anything but a font is encrypted. */
export function parseEncryption(
  encryption: XmlElement | null,
  archive: Archive,
  { metadata, manifest }: PackageDocument,
): Map<string, FontObfuscation> {
  const fontItems = manifest.filter((item) => /font|opentype|truetype/.test(item.mediaType))
  const obfuscatedFonts = new Map<string, FontObfuscation>()
  for (const encryptedData of findElements(encryption, "encrypteddata")) {
    const algorithm = findElements(encryptedData, "encryptionmethod")[0]?.attributes.Algorithm
    const uri = findElements(encryptedData, "cipherreference")[0]?.attributes.URI
    const entry = findReferencedEntry(archive, "", uri ?? "")
    if (!entry) continue
    if (!FONT_PATTERN.test(entry.path) && !fontItems.some((item) => item.path === entry.path)) {
      throw new EpubError("drm_protected", "encryption.xml covers an entry that is not a font")
    }
    const obfuscation = createObfuscation(algorithm, metadata)
    if (obfuscation) obfuscatedFonts.set(entry.path, obfuscation)
  }
  return obfuscatedFonts
}

/** Obfuscates a plain font and restores an obfuscated one. Changes `bytes` in place, and returns it. */
export function toggleObfuscation(bytes: Uint8Array, { key, length }: FontObfuscation): Uint8Array {
  bytes.set(bytes.subarray(0, length).map((byte, index) => byte ^ (key[index % key.length] ?? 0)))
  return bytes
}
