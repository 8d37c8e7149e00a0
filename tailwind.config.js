const path = require("node:path")

// Classes give layout only. Colours come from usePalette, which the reader can override.
module.exports = {
  content: ["src", "dev/preview", "dev/menu"].map((directory) => path.join(__dirname, directory, "**/*.tsx")),
  presets: [require("nativewind/preset")],
  darkMode: "class",
}
