export interface StoredFile {
  path: string
  bytes: number
  modifiedAtMs: number
}

export interface FileDownload {
  url: string
  headers: Record<string, string>
  path: string
}

/** The app's private files. A `path` is relative (`directory/name`), since the root moves between launches. */
export interface FileStore {
  /** Moves a picked photo from its temporary `sourceUri` to `path`. */
  importFile(sourceUri: string, path: string): Promise<void>
  /** Resolves with the HTTP status, and stores the file only on 200. Rejects on a network failure. */
  downloadFile(download: FileDownload): Promise<number>
  /** Returns a URI that `<Image>` can show, or null when the file is missing. */
  getFileUri(path: string): Promise<string | null>
  /** Appends the JPEG at `path` to `form` as the part named `file`. */
  appendToForm(form: FormData, path: string): Promise<void>
  listFiles(directory: string): Promise<StoredFile[]>
  /** Resolves also when the file is missing. */
  removeFile(path: string): Promise<void>
  /** Removes every file, the photo picker's copies included. */
  removeAllFiles(): Promise<void>
}
