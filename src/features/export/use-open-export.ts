import { useMutation } from "@tanstack/react-query"
import { useRouter } from "expo-router"
import { getFreeExportsLeft } from "@/domain/export/export-records"
import { useRequirePro } from "@/features/paywall/use-require-pro"
import { useRuntime } from "@/store/runtime-context"

/** Opens the Export screen. With no free export left, the paywall comes first. */
export function useOpenExport(): (bookId: string) => void {
  const runtime = useRuntime()
  const router = useRouter()
  const requirePro = useRequirePro()
  const { mutate } = useMutation({
    async mutationFn(bookId: string) {
      const isAllowed = (await getFreeExportsLeft(runtime)) > 0 || (await requirePro("exports"))
      if (isAllowed) router.navigate({ pathname: "/book/[bookId]/export", params: { bookId } })
    },
  })
  return mutate
}
