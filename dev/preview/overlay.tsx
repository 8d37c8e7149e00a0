import * as Dialog from "@radix-ui/react-dialog"
import type { CSSProperties, ReactNode } from "react"

interface OverlayProps {
  role: "alertdialog" | "menu"
  label: string
  scrimColor: string
  style: CSSProperties
  onDismiss: () => void
  children: ReactNode
}

/** The sheets of the preview are Radix dialogs, so only another one can take focus and clicks above them. */
export function Overlay({ role, label, scrimColor, style, onDismiss, children }: OverlayProps): ReactNode {
  return (
    <Dialog.Root open onOpenChange={onDismiss}>
      <Dialog.Portal>
        <Dialog.Overlay style={{ position: "fixed", inset: 0, zIndex: 2000, backgroundColor: scrimColor }} />
        <Dialog.Content
          role={role}
          aria-describedby={undefined}
          style={{
            position: "fixed",
            zIndex: 2000,
            outline: "none",
            display: "flex",
            flexDirection: "column",
            ...style,
          }}
          onOpenAutoFocus={(event) => event.preventDefault()}
        >
          <Dialog.Title hidden>{label}</Dialog.Title>
          {children}
        </Dialog.Content>
      </Dialog.Portal>
    </Dialog.Root>
  )
}
