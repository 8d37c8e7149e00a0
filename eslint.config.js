const javascript = require("@eslint/js")
const { defineConfig, globalIgnores } = require("eslint/config")
const reactHooks = require("eslint-plugin-react-hooks")
const globals = require("globals")
const typescript = require("typescript-eslint")

const TEST_FILES = ["**/*.test.{ts,tsx}", "dev/testing/**", "e2e/**"]

const HERMES_MESSAGE = "Hermes and React Native lack this; Node and Chromium hide the gap."

module.exports = defineConfig(
  globalIgnores(["**/dist", "**/.expo", "**/.cache", "ios", "android", "test-results", "**/*.generated.*"]),
  javascript.configs.recommended,
  reactHooks.configs.flat.recommended,
  {
    linterOptions: { reportUnusedDisableDirectives: "error" },
    rules: { complexity: ["error", 20], eqeqeq: "error", "max-depth": ["error", 4] },
  },
  { files: ["**/*.js"], languageOptions: { sourceType: "commonjs", globals: globals.node } },
  { files: ["dev/public/*.js"], languageOptions: { globals: globals.serviceworker } },
  { files: TEST_FILES, extends: [typescript.configs.recommended] },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: "./tsconfig.json", tsconfigRootDir: __dirname } },
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-non-null-assertion": "error",
      "@typescript-eslint/switch-exhaustiveness-check": ["error", { considerDefaultExhaustiveForUnions: true }],
      // An adapter over a synchronous API is async so that a throw becomes a rejection.
      "@typescript-eslint/require-await": "off",
    },
  },
  {
    files: ["src/**/*.{ts,tsx}", "modules/**/*.ts"],
    ignores: [...TEST_FILES, "src/webview/page/**"],
    rules: {
      "no-restricted-globals": [
        "error",
        ...["Buffer", "DOMParser", "WebAssembly", "Iterator", "document", "window", "__DEV__"].map((name) => ({
          name,
          message: name === "__DEV__" ? "Development behaviour belongs in dev/." : HERMES_MESSAGE,
        })),
      ],
      "no-restricted-properties": [
        "error",
        ...[
          { property: "toSorted" },
          { property: "groupBy" },
          { property: "toArray", allowObjects: ["Children"] },
          ...["Segmenter", "DisplayNames", "ListFormat", "RelativeTimeFormat"].map((property) => ({
            object: "Intl",
            property,
          })),
        ].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE })),
      ],
      "no-restricted-syntax": [
        "error",
        { selector: "Literal[regex.flags=/v/]", message: HERMES_MESSAGE },
        {
          // Iterator helpers, such as `map.values().filter(...)`.
          selector:
            "MemberExpression[property.name=/^(map|filter|find|some|every|reduce|flatMap|forEach|take)$/] > CallExpression.object[callee.property.name=/^(keys|values|entries|matchAll)$/]:not([callee.object.name='Object'])",
          message: HERMES_MESSAGE,
        },
      ],
    },
  },
)
