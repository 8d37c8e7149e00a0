import { type ReactNode, useState } from "react"
import { DevSettings, Platform } from "react-native"
import { create } from "zustand"
import { ListGroup } from "@/components/list-group"
import { ListRow } from "@/components/list-row"
import { Sheet } from "@/components/sheet"
import { useRuntime } from "@/store/runtime-context"
import { diagnostics } from "../dev-fakes"
import { BILLING_SCENARIO_GROUPS, ENGINE_SCENARIO_GROUPS, type ScenarioGroup } from "./fake-scenarios"
import { resetInstallation } from "./reset-installation"
import { loadSampleLibrary } from "./sample-library"

const useIsMenuOpen = create(() => false)

export function openDevMenu(): void {
  useIsMenuOpen.setState(true)
}

function closeDevMenu(): void {
  useIsMenuOpen.setState(false)
}

if (Platform.OS !== "web") DevSettings.addMenuItem("Twinleaf dev menu", openDevMenu)

function ScenarioRow({ group }: { group: ScenarioGroup }): ReactNode {
  const { Menu } = useRuntime()
  const [activeTitle, setActiveTitle] = useState(() => group.scenarios.find(({ isActive }) => isActive())?.title)
  const actions = group.scenarios.map(({ title, apply }) => ({
    id: title,
    title,
    isChecked: title === activeTitle,
    onSelect() {
      apply()
      setActiveTitle(title)
    },
  }))
  return (
    <Menu trigger="press" actions={actions} accessibilityLabel={group.title}>
      <ListRow title={group.title} value={activeTitle ?? "Custom"} />
    </Menu>
  )
}

function DevMenuContent(): ReactNode {
  const runtime = useRuntime()

  function loadLibrary(): void {
    closeDevMenu()
    void loadSampleLibrary(runtime)
  }

  return (
    <>
      <ListGroup>
        <ListRow
          icon="library-books"
          title="Load a library with every status"
          detail="Replaces your books"
          onPress={loadLibrary}
        />
        <ListRow
          icon="restart-alt"
          title="Reset to a fresh install"
          isDestructive
          onPress={() => void resetInstallation(runtime)}
        />
      </ListGroup>
      <ListGroup title="Translation engine">
        {ENGINE_SCENARIO_GROUPS.map((group) => (
          <ScenarioRow key={group.title} group={group} />
        ))}
      </ListGroup>
      <ListGroup title="Store">
        {BILLING_SCENARIO_GROUPS.map((group) => (
          <ScenarioRow key={group.title} group={group} />
        ))}
      </ListGroup>
      <ListGroup title="Diagnostics">
        <ListRow title="Recorded events" detail={diagnostics.events.map(({ name }) => name).join(", ") || "None"} />
      </ListGroup>
    </>
  )
}

export function DevMenu(): ReactNode {
  return (
    <Sheet isOpen={useIsMenuOpen()} onClose={closeDevMenu} title="Dev menu">
      <DevMenuContent />
    </Sheet>
  )
}
