/** The directories of src/ that each one may import, besides itself. */
const ALLOWED_IMPORTS = {
  app: ["features", "services"],
  features: ["components", "design", "i18n", "store", "domain", "db", "epub", "services", "webview"],
  components: ["design", "i18n"],
  design: [],
  i18n: [],
  store: ["domain", "db", "services"],
  domain: ["db", "epub", "services"],
  db: ["services"],
  epub: [],
  services: [],
  webview: [],
}

const TEST_FILE = "\\.test\\.tsx?$"

const layerRules = Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
  name: `${layer}-layer`,
  from: { path: `^src/${layer}/`, pathNot: TEST_FILE },
  to: { path: "^src/", pathNot: `^src/(${[layer, ...allowedLayers].join("|")})/`, dependencyTypesNot: ["type-only"] },
}))

const rules = [
  ...layerRules,
  { name: "no-cycle", from: {}, to: { circular: true, viaOnly: { dependencyTypesNot: ["type-only"] } } },
  {
    name: "no-dev-code-in-the-app",
    from: { path: "^(src/|modules/|index\\.ts)", pathNot: TEST_FILE },
    to: { path: "^(dev|e2e|bench|scripts)/" },
  },
  {
    name: "device-services-only-from-entry-points",
    from: { path: "^src/", pathNot: "^src/services/device/" },
    to: { path: "^(src/services/device|modules)/" },
  },
  {
    name: "no-framework-below-the-store",
    from: { path: "^src/(domain|db|epub)/", pathNot: TEST_FILE },
    to: { path: "node_modules/(react|expo|@expo|i18next|zustand)", dependencyTypesNot: ["type-only"] },
  },
]

module.exports = {
  forbidden: rules.map((rule) => ({ ...rule, severity: "error" })),
  options: {
    doNotFollow: { path: "node_modules" },
    tsPreCompilationDeps: true,
    tsConfig: { fileName: "tsconfig.json" },
  },
}
