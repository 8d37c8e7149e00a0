import bookDetail from "./fr/book-detail.json"
import common from "./fr/common.json"
import exportScreen from "./fr/export.json"
import fonts from "./fr/fonts.json"
import library from "./fr/library.json"
import paywall from "./fr/paywall.json"
import reader from "./fr/reader.json"
import settings from "./fr/settings.json"
import tools from "./fr/tools.json"

export default { common, library, bookDetail, reader, fonts, tools, export: exportScreen, paywall, settings }
