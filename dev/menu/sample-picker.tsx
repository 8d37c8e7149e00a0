import type { ReactNode } from "react"
import { create } from "zustand"
import { ListGroup } from "@/components/list-group"
import { ListRow } from "@/components/list-row"
import { Sheet } from "@/components/sheet"
import { waitForSheetDismissal } from "@/components/sheet-presentation"
import { useLanguageName } from "@/i18n/language-names"
import type { DocumentPicker } from "@/services/document-picker"
import type { Services } from "@/services/services"
import { SAMPLE_BOOKS } from "../samples/sample-books"
import type { SampleBook } from "../samples/sample-types"
import { createSampleDocument } from "./sample-documents"

type PickerChoice = SampleBook | "file" | null

const usePendingPick = create<{ resolve: ((choice: PickerChoice) => void) | null }>(() => ({ resolve: null }))

function finishPick(choice: PickerChoice): void {
  usePendingPick.getState().resolve?.(choice)
  usePendingPick.setState({ resolve: null })
}

/** Offers the sample books in front of the platform's own picker. */
export function createSamplePicker({
  documentPicker,
  fileStorage,
}: Pick<Services, "documentPicker" | "fileStorage">): DocumentPicker {
  return {
    ...documentPicker,
    async pickDocuments() {
      const choice = await new Promise<PickerChoice>((resolve) => usePendingPick.setState({ resolve }))
      await waitForSheetDismissal()
      if (choice === "file") return documentPicker.pickDocuments()
      return choice ? [await createSampleDocument(fileStorage, choice.id)] : []
    },
  }
}

export function SamplePickerSheet(): ReactNode {
  const isOpen = usePendingPick(({ resolve }) => resolve !== null)
  const getLanguageName = useLanguageName()
  return (
    <Sheet isOpen={isOpen} onClose={() => finishPick(null)} title="Import a book">
      <ListGroup>
        <ListRow icon="folder-open" title="Choose a file…" onPress={() => finishPick("file")} />
      </ListGroup>
      <ListGroup title="Sample books">
        {SAMPLE_BOOKS.map((sample) => (
          <ListRow
            key={sample.id}
            icon="menu-book"
            title={sample.title}
            detail={`${getLanguageName(sample.language)} · ${sample.author}`}
            onPress={() => finishPick(sample)}
          />
        ))}
      </ListGroup>
    </Sheet>
  )
}
