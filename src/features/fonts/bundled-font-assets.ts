import { Asset } from "expo-asset"
import atkinsonHyperlegibleNext from "../../../assets/fonts/atkinson-hyperlegible-next.zip"
import ebGaramond from "../../../assets/fonts/eb-garamond.zip"
import literata from "../../../assets/fonts/literata.zip"

const ASSET_MODULES: Record<string, number> = {
  literata,
  "eb-garamond": ebGaramond,
  "atkinson-hyperlegible-next": atkinsonHyperlegibleNext,
}

export async function getBundledFontUri(fontId: string): Promise<string> {
  const assetModule = ASSET_MODULES[fontId]
  if (assetModule === undefined) throw new Error(`fontId ${fontId} has no bundled asset`)
  // On Android the asset is an APK resource until downloadAsync copies it to a file.
  const asset = await Asset.fromModule(assetModule).downloadAsync()
  return asset.localUri ?? asset.uri
}
