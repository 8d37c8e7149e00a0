export interface PickedDocument {
  uri: string
  name: string
  sizeBytes: number
}

export interface DocumentPicker {
  /** Empty when the user cancels. */
  pickDocuments(): Promise<PickedDocument[]>
  /** Describes a document that another app opened with this one. */
  describeDocument(uri: string): Promise<PickedDocument>
  /** Deletes the temporary copy that the system made for this app, if there is one. */
  releaseDocument(document: PickedDocument): Promise<void>
}
