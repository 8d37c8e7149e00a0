import { type ReactNode, useEffect, useState } from "react"
import { useSpeechErrorAlert } from "@/features/common/use-speech"
import { useReaderBook, useReaderSession } from "@/features/reader/reader-context"
import { useRuntime } from "@/store/runtime-context"
import { ReadAloudController } from "./read-aloud-controller"
import { createToolStore, ToolContext } from "./tool-context"

/** Holds the state that the selection menu, the sheets and the bottom bar of one open book share. */
export function ToolProvider({ children }: { children: ReactNode }): ReactNode {
  const runtime = useRuntime()
  const session = useReaderSession()
  const book = useReaderBook()
  const showSpeechError = useSpeechErrorAlert()
  const [tools] = useState(() => {
    const store = createToolStore()
    const readAloud = new ReadAloudController(runtime, session, {
      book,
      onStatusChange: (playbackStatus) => store.setState({ playbackStatus }),
      onError: showSpeechError,
    })
    return { store, readAloud }
  })

  useEffect(() => tools.readAloud.start(), [tools])

  return <ToolContext value={tools}>{children}</ToolContext>
}
