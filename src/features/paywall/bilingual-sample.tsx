import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, Text, View } from "react-native"
import { usePalette } from "@/design/palette-context"
import { SERIF_FONT_FAMILY } from "@/design/typography"

const TRANSLATION_OPACITY = 0.6

const LIGHT_PAGE = { paper: "#FBF4E6", backPaper: "#FBF4E673", ink: "#0F0A07", accent: "#954D17" }
const DARK_PAGE = { paper: "#1B1714", backPaper: "#FBF4E62E", ink: "#FBF4E6", accent: "#E0914D" }

/** A page in bilingual mode, on a second leaf. It is an illustration, so it ignores the system text size. */
export function BilingualSample({ isAbridged }: { isAbridged: boolean }): ReactNode {
  const { t } = useTranslation()
  const { paper, backPaper, ink, accent } = usePalette().isDark ? DARK_PAGE : LIGHT_PAGE
  const passages = isAbridged ? (["second"] as const) : (["first", "second"] as const)
  return (
    <View className="w-[78%] max-w-[330px]" accessible role="img" aria-label={t("paywall.sample.label")}>
      <View style={[styles.leaf, styles.backLeaf, { backgroundColor: backPaper }]} />
      <View style={[styles.leaf, styles.frontLeaf, { backgroundColor: paper }]}>
        <Text allowFontScaling={false} numberOfLines={1} style={[styles.runningHead, { color: accent }]}>
          {t("paywall.sample.title")}
        </Text>
        {passages.map((passage) => (
          <View key={passage} className="gap-0.5">
            <Text allowFontScaling={false} style={[styles.passage, { color: ink }]}>
              {t(`paywall.sample.${passage}.original`)}
            </Text>
            <Text allowFontScaling={false} style={[styles.passage, { color: ink, opacity: TRANSLATION_OPACITY }]}>
              {t(`paywall.sample.${passage}.translation`)}
            </Text>
          </View>
        ))}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  leaf: { borderRadius: 6, borderTopRightRadius: 28, borderBottomLeftRadius: 28 },
  backLeaf: { position: "absolute", inset: 0, transform: [{ translateX: 10 }, { rotate: "5deg" }] },
  frontLeaf: {
    gap: 10,
    paddingHorizontal: 22,
    paddingVertical: 18,
    boxShadow: "0px 10px 24px rgba(30, 12, 0, 0.35)",
    transform: [{ rotate: "-2deg" }],
  },
  runningHead: { fontFamily: SERIF_FONT_FAMILY, fontSize: 12, fontStyle: "italic", textAlign: "center" },
  passage: { fontFamily: SERIF_FONT_FAMILY, fontSize: 16, lineHeight: 21 },
})
