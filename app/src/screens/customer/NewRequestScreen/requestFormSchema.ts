import {
  addressFieldsSchema,
  requestFieldsSchema,
  type Address,
  type PostalAddress,
} from "@fusewell/contract"
import {
  requestDraftSchema,
  type RequestDraft,
} from "services/drafts/requestDraft"
import { getApplicableTiming } from "utils/requestTiming"
import type * as z from "zod"

const ADDRESS_FIELDS = ["label", "line", "city", "accessNotes"] as const

// Its paths are the form's field names, so each issue shows beside its field.
const submissionSchema = requestFieldsSchema
  .omit({ photoIds: true, clientId: true })
  .extend({ address: addressFieldsSchema.optional() })
  .refine(
    ({ address, addressId, lat }) => (address ?? addressId ?? lat) != null,
    {
      path: ["addressId"],
      when: () => true,
    }
  )
export type RequestSubmission = z.output<typeof submissionSchema>

function findEqualAddress(
  typedAddress: PostalAddress,
  addresses: Address[] = []
) {
  const { data } = addressFieldsSchema.safeParse(typedAddress)
  return addresses.find((saved) =>
    ADDRESS_FIELDS.every((field) => saved[field] === data?.[field])
  )
}

/** `addresses` is undefined while the saved addresses are unknown. */
export function isAddressRemoved(
  addressId: string | null,
  addresses: Address[] | undefined
): boolean {
  if (addressId === null || addresses === undefined) return false
  return addresses.every(({ id }) => id !== addressId)
}

function resolveAddress(draft: RequestDraft, addresses: Address[] | undefined) {
  const { isNewAddress, address, addressId } = draft
  if (!isNewAddress) {
    return isAddressRemoved(addressId, addresses) ? {} : { addressId }
  }
  const savedAddress = findEqualAddress(address, addresses)
  return savedAddress ? { addressId: savedAddress.id } : { address }
}

/** Validates a draft by the contract's rules, and gives what to send. */
export function createRequestFormSchema(addresses: Address[] | undefined) {
  return requestDraftSchema
    .transform((draft): z.input<typeof submissionSchema> => ({
      type: draft.type,
      area: draft.area,
      siteType: draft.siteType,
      title: draft.title,
      description: draft.description,
      ...getApplicableTiming(draft),
      ...resolveAddress(draft, addresses),
      ...draft.coordinates,
    }))
    .pipe(submissionSchema)
}
