import bookDetail from "./ko/book-detail.json"
import common from "./ko/common.json"
import exportScreen from "./ko/export.json"
import fonts from "./ko/fonts.json"
import library from "./ko/library.json"
import paywall from "./ko/paywall.json"
import reader from "./ko/reader.json"
import settings from "./ko/settings.json"
import tools from "./ko/tools.json"

export default { common, library, bookDetail, reader, fonts, tools, export: exportScreen, paywall, settings }
