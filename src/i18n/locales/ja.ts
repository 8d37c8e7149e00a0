import bookDetail from "./ja/book-detail.json"
import common from "./ja/common.json"
import exportScreen from "./ja/export.json"
import fonts from "./ja/fonts.json"
import library from "./ja/library.json"
import paywall from "./ja/paywall.json"
import reader from "./ja/reader.json"
import settings from "./ja/settings.json"
import tools from "./ja/tools.json"

export default { common, library, bookDetail, reader, fonts, tools, export: exportScreen, paywall, settings }
