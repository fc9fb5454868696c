export interface SharedFile {
  /** From `FileStore.getFileUri`. */
  uri: string
  fileName: string
  mediaType: string
}

export interface Sharing {
  /** Opens the system share sheet. Dismissing it is not an error. */
  shareFile(file: SharedFile): Promise<void>
}
