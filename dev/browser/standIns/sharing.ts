import type { Sharing } from "services/ports/Sharing"

/** Saves the file as a download, in place of the share sheet. */
export const sharing: Sharing = {
  async shareFile({ uri, fileName }) {
    const link = document.createElement("a")
    link.href = uri
    link.download = fileName
    link.click()
  },
}
