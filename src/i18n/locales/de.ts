import bookDetail from "./de/book-detail.json"
import common from "./de/common.json"
import exportScreen from "./de/export.json"
import fonts from "./de/fonts.json"
import library from "./de/library.json"
import paywall from "./de/paywall.json"
import reader from "./de/reader.json"
import settings from "./de/settings.json"
import tools from "./de/tools.json"

export default { common, library, bookDetail, reader, fonts, tools, export: exportScreen, paywall, settings }
