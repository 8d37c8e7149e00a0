/** The codes that the local modules assign and the adapters distinguish. */
type NativeErrorCode = "ERR_CANCELLED" | "ERR_ALREADY_OWNED"

export function hasNativeErrorCode(error: unknown, code: NativeErrorCode): boolean {
  return typeof error === "object" && error !== null && "code" in error && error.code === code
}
