import type { SqlConnection } from "@/services/database"

interface DownloadedFont {
  id: string
  /** The directory that holds the faces and the licence. */
  localPath: string
  sizeBytes: number
}

export function listDownloadedFonts(connection: SqlConnection): Promise<DownloadedFont[]> {
  return connection.getRows<DownloadedFont>(
    "SELECT id, local_path AS localPath, size_bytes AS sizeBytes FROM downloaded_fonts",
  )
}

export async function findDownloadedFont(connection: SqlConnection, fontId: string): Promise<DownloadedFont | null> {
  return (await listDownloadedFonts(connection)).find((font) => font.id === fontId) ?? null
}

export async function saveDownloadedFont(connection: SqlConnection, font: DownloadedFont): Promise<void> {
  await connection.runStatement(
    "INSERT OR REPLACE INTO downloaded_fonts (id, local_path, size_bytes) VALUES (?, ?, ?)",
    [font.id, font.localPath, font.sizeBytes],
  )
}

export async function deleteDownloadedFont(connection: SqlConnection, fontId: string): Promise<void> {
  await connection.runStatement("DELETE FROM downloaded_fonts WHERE id = ?", [fontId])
}
