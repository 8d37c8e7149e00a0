import bookDetail from "./es/book-detail.json"
import common from "./es/common.json"
import exportScreen from "./es/export.json"
import fonts from "./es/fonts.json"
import library from "./es/library.json"
import paywall from "./es/paywall.json"
import reader from "./es/reader.json"
import settings from "./es/settings.json"
import tools from "./es/tools.json"

export default { common, library, bookDetail, reader, fonts, tools, export: exportScreen, paywall, settings }
