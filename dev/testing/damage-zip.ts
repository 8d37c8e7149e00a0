/** Offsets of 32-bit fields in a central directory header. */
const FIELD_OFFSETS = { flags: 8, crc32: 16, sizeBytes: 24 }
const HEADER_SIZE = 46

/** A copy of the archive in which the central directory declares `value` for a field of the entry at `path`. */
export function setDeclaredField(
  bytes: Uint8Array,
  path: string,
  field: keyof typeof FIELD_OFFSETS,
  value: number,
): Uint8Array {
  const copy = Buffer.from(bytes)
  copy.writeUInt32LE(value, copy.lastIndexOf(path) - HEADER_SIZE + FIELD_OFFSETS[field])
  return new Uint8Array(copy)
}

/** A copy of the archive in which every name has `nameBytes` instead of the ASCII `placeholder` of the same length. */
export function replaceNameBytes(bytes: Uint8Array, placeholder: string, nameBytes: number[]): Uint8Array {
  const copy = Buffer.from(bytes)
  for (let offset = copy.indexOf(placeholder); offset !== -1; offset = copy.indexOf(placeholder, offset + 1)) {
    copy.set(nameBytes, offset)
  }
  return new Uint8Array(copy)
}
