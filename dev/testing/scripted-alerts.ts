import type { AlertRequest, Alerts } from "@/services/alerts"

/** Records each alert, and presses the next of `buttonLabels`. When they run out, it dismisses the alert. */
export class ScriptedAlerts implements Alerts {
  readonly requests: AlertRequest<string>[] = []

  constructor(private readonly buttonLabels: string[] = []) {}

  async showAlert<Id extends string>(request: AlertRequest<Id>): Promise<Id | null> {
    this.requests.push(request)
    const label = this.buttonLabels.shift()
    if (label === undefined) return null
    const button = request.buttons.find((candidate) => candidate.label === label)
    if (!button) throw new Error(`alert "${request.title}" has no button with label "${label}"`)
    return button.id
  }
}
