const ESM_ONLY_PACKAGES = [
  "htmlparser2",
  "domhandler",
  "domutils",
  "domelementtype",
  "dom-serializer",
  "entities",
  "encoding-sniffer",
  "@exodus/bytes",
  "@formatjs",
]
const REACT_NATIVE_PACKAGES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "@shopify/flash-list",
  "nativewind",
  "standard-navigation",
  "decode-uri-component",
]

const sharedOptions = {
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1", "^@dev/(.*)$": "<rootDir>/dev/$1" },
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...sharedOptions,
      displayName: "node",
      testMatch: ["**/*.test.ts"],
      transform: { "\\.[jt]s$": "@swc/jest" },
      transformIgnorePatterns: [`/node_modules/(?!.*(${ESM_ONLY_PACKAGES.join("|")})/)`],
    },
    {
      ...sharedOptions,
      displayName: "screens",
      preset: "jest-expo",
      testMatch: ["**/*.test.tsx"],
      resolver: "react-native-worklets/jest/resolver.js",
      setupFilesAfterEnv: ["<rootDir>/dev/testing/setup-screen-tests.ts"],
      transformIgnorePatterns: [`/node_modules/(?!${[...ESM_ONLY_PACKAGES, ...REACT_NATIVE_PACKAGES].join("|")})`],
    },
  ],
}
