import { BUNDLED_FONTS, DOWNLOADABLE_FONTS } from "@/domain/fonts/font-catalog"
import packageNotices from "./licenses.generated.json"

export interface LicenseNotice {
  name: string
  /** An SPDX expression. */
  license: string | null
  /** Null when the package has no licence file. A font's is inside its own package. */
  text: string | null
}

const fontNotices = [...BUNDLED_FONTS, ...DOWNLOADABLE_FONTS].map(({ family, license }) => ({
  name: family,
  license,
  text: null,
}))

export const LICENSE_NOTICES: LicenseNotice[] = [...packageNotices, ...fontNotices]
