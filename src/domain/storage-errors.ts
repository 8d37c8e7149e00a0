export type StorageErrorCode = "insufficient_storage" | "storage_failure"

// SQLite, Foundation, Android and Node report a full disk only in the message.
const DISK_FULL_PATTERN = /disk is full|ENOSPC|no space left|enough space|out of space/i

export function getStorageErrorCode(error: unknown): StorageErrorCode {
  return DISK_FULL_PATTERN.test(String(error)) ? "insufficient_storage" : "storage_failure"
}
