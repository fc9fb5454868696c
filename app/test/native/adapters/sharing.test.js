import { sharing } from "../../../adapters/sharing"
import { addFile, DocumentDirectoryPath } from "../fakes/fileSystem"
import { phone } from "../fakes/phone"

const PATH = `${DocumentDirectoryPath}/3f2a.pdf`

function sharePdf(fileName) {
  return sharing.shareFile({
    uri: `file://${PATH}`,
    fileName,
    mediaType: "application/pdf",
  })
}

beforeEach(() => addFile(PATH, 4200))

test("shares a private file under fileName", async () => {
  await sharePdf("Preventivo #12 Nicolò.pdf")

  expect(phone.sharedFiles).toEqual([
    { name: "Preventivo #12 Nicolò.pdf", type: "application/pdf", size: 4200 },
  ])
})

test("resolves when the user dismisses the share sheet", async () => {
  phone.dismissesShareSheet = true

  await expect(sharePdf("Quote.pdf")).resolves.toBeUndefined()
})
