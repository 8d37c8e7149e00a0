export interface AlertButton<Id extends string> {
  id: Id
  label: string
  style?: "cancel" | "destructive"
}

export interface AlertRequest<Id extends string> {
  title: string
  message?: string
  /** At most three, which is Android's limit. */
  buttons: AlertButton<Id>[]
}

export interface Alerts {
  /** Resolves with the pressed button's id, or null when the alert is dismissed. */
  showAlert<Id extends string>(request: AlertRequest<Id>): Promise<Id | null>
}
