import bookDetail from "./it/book-detail.json"
import common from "./it/common.json"
import exportScreen from "./it/export.json"
import fonts from "./it/fonts.json"
import library from "./it/library.json"
import paywall from "./it/paywall.json"
import reader from "./it/reader.json"
import settings from "./it/settings.json"
import tools from "./it/tools.json"

export default { common, library, bookDetail, reader, fonts, tools, export: exportScreen, paywall, settings }
