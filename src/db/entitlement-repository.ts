import type { SqlConnection } from "@/services/database"

export interface Entitlement {
  isPro: boolean
  transactionId: string | null
  /** When the store last gave a conclusive answer. */
  verifiedAt: string | null
}

export async function readEntitlement(connection: SqlConnection): Promise<Entitlement> {
  const [row] = await connection.getRows<Omit<Entitlement, "isPro"> & { isPro: number }>(
    "SELECT is_pro AS isPro, transaction_id AS transactionId, verified_at AS verifiedAt FROM entitlement",
  )
  return { isPro: row?.isPro === 1, transactionId: row?.transactionId ?? null, verifiedAt: row?.verifiedAt ?? null }
}

export async function saveEntitlement(connection: SqlConnection, entitlement: Entitlement): Promise<void> {
  await connection.runStatement("UPDATE entitlement SET is_pro = ?, transaction_id = ?, verified_at = ?", [
    Number(entitlement.isPro),
    entitlement.transactionId,
    entitlement.verifiedAt,
  ])
}
