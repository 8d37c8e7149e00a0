import bookDetail from "./pt/book-detail.json"
import common from "./pt/common.json"
import exportScreen from "./pt/export.json"
import fonts from "./pt/fonts.json"
import library from "./pt/library.json"
import paywall from "./pt/paywall.json"
import reader from "./pt/reader.json"
import settings from "./pt/settings.json"
import tools from "./pt/tools.json"

export default { common, library, bookDetail, reader, fonts, tools, export: exportScreen, paywall, settings }
