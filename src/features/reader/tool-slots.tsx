/** Where the reading tools attach to the reader. */

export { BookmarkButton as TopLeadingSlot } from "../reading-tools/bookmark-button"
export { ToolBar as BottomSlot, ToolPills as ActionSlot, ToolSheets as SheetSlot } from "../reading-tools/tool-overlays"
export { ToolProvider } from "../reading-tools/tool-provider"
export { useSelectionMenu } from "../reading-tools/use-selection-menu"
