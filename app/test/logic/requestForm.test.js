import { randomUUID } from "node:crypto"
import { expect, test } from "vitest"
import { createRequestFormSchema } from "screens/customer/NewRequestScreen/requestFormSchema"
import {
  createDraftFromOutboxItem,
  createEmptyDraft,
  hasContent,
} from "services/drafts/requestDraft"

const HOME_FIELDS = {
  label: "Home",
  line: "Via dei Tigli 14",
  city: "Bologna",
  accessNotes: "",
}
const HOME = { id: randomUUID(), ...HOME_FIELDS }
const PHOTO = { id: randomUUID(), width: 1600, height: 1200 }
const EMPTY_DRAFT = createEmptyDraft({
  area: "climate",
  siteType: "residential",
})
const VALID_DRAFT = {
  ...EMPTY_DRAFT,
  title: "Not cooling",
  description: "The air is not cold.",
  addressId: HOME.id,
}
const schema = createRequestFormSchema([HOME])

function listInvalidFields(draft) {
  return schema.safeParse(draft).error.issues.map(({ path }) => path.join("."))
}

test("an empty form reports each missing field at once", () => {
  expect(listInvalidFields(EMPTY_DRAFT)).toEqual([
    "title",
    "description",
    "addressId",
  ])
})

test("a deleted address is not sent", () => {
  expect(
    listInvalidFields({ ...VALID_DRAFT, addressId: randomUUID() })
  ).toEqual(["addressId"])
})

test("the draft's address is kept while the saved addresses are unknown", () => {
  expect(createRequestFormSchema(undefined).parse(VALID_DRAFT).addressId).toBe(
    HOME.id
  )
})

test("a typed address that is already saved is not saved again", () => {
  const address = { ...HOME_FIELDS, line: " Via dei  Tigli 14 " }
  const submission = schema.parse({
    ...VALID_DRAFT,
    addressId: null,
    isNewAddress: true,
    address,
  })
  expect(submission.addressId).toBe(HOME.id)
  expect(submission.address).toBeUndefined()
})

test("a refused request returns to the form as it was written", () => {
  const draft = {
    ...VALID_DRAFT,
    siteType: "industrial",
    photos: [PHOTO],
    addressId: null,
    isNewAddress: true,
    address: {
      ...HOME_FIELDS,
      label: "Workshop",
      accessNotes: "Ask for Piero",
    },
    coordinates: { lat: 0, lng: 11.34 },
    preferredWindows: [{ start: "2027-03-02T08:00", end: "2027-03-02T12:00" }],
    isUrgent: true,
  }
  const { address, ...body } = schema.parse(draft)
  const { clientId, photos } = draft
  expect(
    createDraftFromOutboxItem({ clientId, photos, body, newAddress: address })
  ).toEqual(draft)
})

test.each([
  [{ addressId: HOME.id, title: "  " }, false],
  [{ description: "Since Monday" }, true],
  [{ photos: [PHOTO] }, true],
  [{ isNewAddress: true, address: HOME_FIELDS }, true],
])("a draft with %j has content: %s", (fields, expected) => {
  expect(hasContent({ ...EMPTY_DRAFT, ...fields })).toBe(expected)
})
