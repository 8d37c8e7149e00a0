import { useTranslation } from "react-i18next"

interface Formatters {
  /** Rounds down, so that 100% means complete. */
  formatPercent: (fraction: number) => string
  formatFileSize: (sizeBytes: number) => string
  formatDate: (isoDate: string) => string
}

export function useFormatters(): Formatters {
  const { t, i18n } = useTranslation()
  return {
    formatPercent: (fraction) =>
      (Math.floor(fraction * 100 + 1e-9) / 100).toLocaleString(i18n.language, { style: "percent" }),
    formatFileSize(sizeBytes) {
      if (sizeBytes >= 1e9) return t("common.size.gigabytes", { size: Math.round(sizeBytes / 1e8) / 10 })
      if (sizeBytes >= 1e6) return t("common.size.megabytes", { size: Math.round(sizeBytes / 1e5) / 10 })
      return t("common.size.kilobytes", { size: Math.ceil(sizeBytes / 1e3) })
    },
    formatDate: (isoDate) =>
      new Date(isoDate).toLocaleDateString(i18n.language, { year: "numeric", month: "short", day: "numeric" }),
  }
}
