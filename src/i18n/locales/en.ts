import bookDetail from "./en/book-detail.json"
import common from "./en/common.json"
import exportScreen from "./en/export.json"
import fonts from "./en/fonts.json"
import library from "./en/library.json"
import paywall from "./en/paywall.json"
import reader from "./en/reader.json"
import settings from "./en/settings.json"
import tools from "./en/tools.json"

export default { common, library, bookDetail, reader, fonts, tools, export: exportScreen, paywall, settings }
